export { de as dates } from 'date-fns/locale/de';

export { default as errors } from './errors.json';
export { default as terms } from './terms.json';
export { default as texts } from './texts.json';
