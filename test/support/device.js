import { addFaultInjection } from '../../dev/standIns/faultInjection';
import { createFakeNotificationScheduler } from '../../dev/standIns/fakeNotificationScheduler';
import { createRepository } from '../../src/repository/repository';
import { createKeyValueStorage } from '../../src/services/keyValueStorage.service';
import { createMemoryBackend } from './memoryBackend';

function createFakeFiles() {
    const files = {
        savedFiles: [],
        fileToPick: null,
        isSaveCancelled: false,
        hasTemporaryFiles: true,
        pickFile: async () => files.fileToPick,
        async saveFile(file) {
            if (!files.isSaveCancelled) {
                files.savedFiles.push(file);
            }
            return !files.isSaveCancelled;
        },
        async deleteTemporaryFiles() {
            files.hasTemporaryFiles = false;
        },
    };
    return files;
}

/** A simulated phone, which outlives the app's restarts. `documents` are stored on it, by name. */
export async function createDevice({
    permission = 'granted',
    maxScheduledCount,
    showPermissionPrompt,
    ...documents
} = {}) {
    const rows = new Map();
    const backend = addFaultInjection(createMemoryBackend(rows));
    const storage = createKeyValueStorage(backend);
    const faultlessStorage = createKeyValueStorage(createMemoryBackend(rows));
    const { scheduler, system } = createFakeNotificationScheduler({
        permission,
        maxScheduledCount,
        showPermissionPrompt,
    });
    const files = createFakeFiles();
    await createRepository(storage).writeDocuments(documents);

    return {
        rows,
        backend,
        storage,
        scheduler,
        system,
        files,
        services: { storage, notificationScheduler: scheduler, files },
        readStored: async documentName =>
            JSON.parse(await faultlessStorage.getItem(documentName))?.data ?? [],
        getPendingIds: () =>
            system
                .getPendingNotifications()
                .map(notification => notification.id)
                .sort(),
    };
}
