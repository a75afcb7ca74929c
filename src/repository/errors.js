/** A stored value is incomplete. `partialText` holds the chunks that remain. */
export class CorruptValueError extends Error {
    constructor(message, partialText) {
        super(message);
        this.name = 'CorruptValueError';
        this.partialText = partialText;
    }
}

/** An operation depends on a document whose stored contents are unknown. */
export class DocumentNotLoadedError extends Error {
    constructor(documentName, loadStatus) {
        super(`Document "${documentName}" has loadStatus "${loadStatus}"`);
        this.name = 'DocumentNotLoadedError';
        this.documentName = documentName;
        this.loadStatus = loadStatus;
    }
}
