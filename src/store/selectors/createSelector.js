import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Caches the last result only. The default cache would retain a list for every query and clock tick. */
export const createSelector = createSelectorCreator({
    memoize: lruMemoize,
    argsMemoize: lruMemoize,
    devModeChecks: { identityFunctionCheck: 'never' },
});
