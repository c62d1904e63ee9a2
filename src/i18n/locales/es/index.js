export { es as dates } from 'date-fns/locale/es';

export { default as errors } from './errors.json';
export { default as terms } from './terms.json';
export { default as texts } from './texts.json';
