import { configureStore } from '@reduxjs/toolkit';
import { createRepository } from '../repository/repository';
import { applicationListSlice } from './slices/applicationListSlice';
import { clockSlice } from './slices/clockSlice';
import { createCollectionReducer } from './slices/collectionReducer';
import { notificationsSlice } from './slices/notificationsSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { spreadsheetImportSlice } from './slices/spreadsheetImportSlice';
import { storageSlice } from './slices/storageSlice';
import { toastSlice } from './slices/toastSlice';
import { createWriteQueue } from './writeQueue';

export function createStore({ storage, notificationScheduler, files }) {
    const extraArgument = {
        repository: createRepository(storage),
        writeQueue: createWriteQueue(),
        scheduler: notificationScheduler,
        files,
    };
    return configureStore({
        reducer: {
            applications: createCollectionReducer('applications'),
            reminders: createCollectionReducer('reminders'),
            cvLinks: createCollectionReducer('cvLinks'),
            preferences: preferencesSlice.reducer,
            storage: storageSlice.reducer,
            notifications: notificationsSlice.reducer,
            applicationList: applicationListSlice.reducer,
            spreadsheetImport: spreadsheetImportSlice.reducer,
            toast: toastSlice.reducer,
            clock: clockSlice.reducer,
        },
        // The two development checks walk every record on every action.
        middleware: getDefaultMiddleware =>
            getDefaultMiddleware({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false,
            }),
        devTools: false,
    });
}
