export const DIFFICULTIES = ['easy', 'medium', 'hard'];

export const PURPOSES = ['war', 'farming'];
export const DEFAULT_PURPOSE = 'war';

export const NOTES_LIMIT = 4000;
