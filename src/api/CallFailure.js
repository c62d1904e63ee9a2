/** A call that did not succeed, in terms that a screen can ask about. Status 0 is no answer. */
export class CallFailure extends Error {
    constructor(status, { code, message, details } = {}) {
        super(message ?? code);
        this.name = 'CallFailure';
        this.status = status;
        this.code = code ?? (status === 0 ? 'offline' : 'serverFault');
        this.details = details ?? {};
    }

    get isOffline() {
        return this.status === 0;
    }

    get isMissing() {
        return this.status === 404;
    }

    /** Nothing is wrong with the call itself: the same one may work later. */
    get isRetryable() {
        return (
            this.isOffline ||
            this.status === 429 ||
            this.status >= 500 ||
            this.code === 'sessionEnded'
        );
    }
}
