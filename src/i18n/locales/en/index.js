import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { getLocales } from 'expo-localization';

export const dates = getLocales()[0].regionCode === 'US' ? enUS : enGB;

export { default as errors } from '../../../../core/problems.json';
export { default as terms } from './terms.json';
export { default as texts } from './texts.json';
