export const THEMES = ['system', 'light', 'dark'];

/** Each language under its own name. */
export const LANGUAGE_NAMES = {
    en: 'English',
    es: 'Español',
    pt: 'Português',
    de: 'Deutsch',
    fr: 'Français',
    it: 'Italiano',
    ru: 'Русский',
    tr: 'Türkçe',
};

export const LANGUAGE_CHOICES = ['system', ...Object.keys(LANGUAGE_NAMES)];
