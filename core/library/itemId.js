const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

/** The id in the last part of an address, without the full stop or bracket that a chat adds. */
export const readItemId = (text) => UUID.exec(text)?.[0].toLowerCase() ?? text;
