/** An engine that did not do its job. The message is logged, so it never quotes a text. */
export class EngineFault extends Error {}

/** A text in a language that the engine lacks. `language` is its code, if it could be told. */
export class Untranslatable extends Error {
    constructor(language) {
        super('The source language cannot be translated.');
        this.language = language;
    }
}
