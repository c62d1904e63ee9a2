export { ru as dates } from 'date-fns/locale/ru';

export { default as errors } from './errors.json';
export { default as terms } from './terms.json';
export { default as texts } from './texts.json';
