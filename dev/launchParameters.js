import { createRepository } from '../src/repository/repository';
import { simulateFontScale } from './preview/simulateFontScale';
import { generateDocuments } from './sampleData/generatedData';
import { createSampleDocuments } from './sampleData/sampleData';

async function replaceStoredData(storage, dataSet, seed) {
    const repository = createRepository(storage);
    if (!/^(empty|sample|\d+)$/.test(dataSet)) {
        console.warn(`Ignored data=${dataSet}: expected "empty", "sample" or a count`);
        return;
    }
    await repository.deleteAllDocuments();
    if (dataSet !== 'empty') {
        await repository.writeDocuments(
            dataSet === 'sample' ? createSampleDocuments() : generateDocuments(Number(dataSet), seed),
        );
    }
}

/** Applies the address's parameters. Those that change stored state are removed, so that a reload is a restart. */
export async function applyLaunchParameters({ backend, storage, system }) {
    const url = new URL(location.href);

    function takeParameter(name) {
        const value = url.searchParams.get(name);
        url.searchParams.delete(name);
        return value;
    }

    const [dataSet, seed, permission, failingKey] = ['data', 'seed', 'permission', 'failRead'].map(
        takeParameter,
    );
    if (dataSet !== null) {
        await replaceStoredData(storage, dataSet, Number(seed ?? 1));
        system.setPermission(dataSet === 'empty' ? 'undetermined' : 'granted');
    }
    if (permission !== null) {
        system.setPermission(permission);
    }
    if (failingKey !== null) {
        backend.failNextRead(failingKey);
    }
    if (url.searchParams.has('fontScale')) {
        simulateFontScale(Number(url.searchParams.get('fontScale')));
    }
    history.replaceState(null, '', url);
}
