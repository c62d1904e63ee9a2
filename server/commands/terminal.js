/** Prints a line that may hold a file's text, whose control characters a terminal would obey. */
export const printLine = (text) => console.log(text.replace(/\p{Cc}/gu, ' '));

export const figure = (count) => count.toLocaleString('en');

/** A text as one word of a command that someone will paste into a shell. */
export const shellWord = (text) =>
    /^[\w./-]+$/.test(text) ? text : `'${text.replaceAll("'", `'\\''`)}'`;
