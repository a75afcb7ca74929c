/** A stored value is incomplete. `survivingText` holds the chunks that remain. */
export class CorruptValueError extends Error {
    constructor(message, survivingText) {
        super(message);
        this.name = 'CorruptValueError';
        this.survivingText = survivingText;
    }
}
