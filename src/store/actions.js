import { createAction, isAnyOf } from '@reduxjs/toolkit';

// Each payload has `documents`: the new contents of the documents that changed, by name.

/** Documents were read. The payload also has `loadStatuses` and `recoveredNames`. */
export const documentsLoaded = createAction('documents/loaded');

/** A write by the user was stored. */
export const documentsWritten = createAction('documents/written');

/** Reconciliation stored new reminder states. */
export const documentsReconciled = createAction('documents/reconciled');

/** A restore or "Delete all data" replaced every document. */
export const documentsReplaced = createAction('documents/replaced');

export const isDocumentsAction = isAnyOf(
    documentsLoaded,
    documentsWritten,
    documentsReconciled,
    documentsReplaced,
);
