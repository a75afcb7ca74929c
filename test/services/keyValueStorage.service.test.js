import { createKeyValueStorage } from '../../src/services/keyValueStorage.service';
import { createMemoryBackend } from '../support/memoryBackend';

const CHUNK_LENGTH = 250_000;

function createStorage() {
    const rows = new Map();
    const backend = createMemoryBackend(rows);
    return { rows, backend, storage: createKeyValueStorage(backend) };
}

function createChunkedValue(characters) {
    return [...characters].map(character => character.repeat(CHUNK_LENGTH)).join('');
}

test('a key that was never written reads as null', async () => {
    expect(await createStorage().storage.getItem('key')).toBeNull();
});

test.each([
    ['more than ten chunks', createChunkedValue('一二三四五六七八九十百千')],
    ['a surrogate pair at a chunk boundary', `${'a'.repeat(CHUNK_LENGTH - 1)}🎉b`],
])('a value with %s reads back whole', async (_, value) => {
    const { storage } = createStorage();

    await storage.setItem('key', value);

    expect((await storage.getItem('key')) === value).toBe(true);
});

test('several long values are written in one transaction', async () => {
    const { backend, storage } = createStorage();
    const setMany = jest.spyOn(backend, 'setMany');

    await storage.setMany({ first: createChunkedValue('ab'), second: createChunkedValue('cd') });

    expect(setMany).toHaveBeenCalledTimes(1);
});

test('a shorter value blanks the surplus chunks', async () => {
    const { rows, storage } = createStorage();
    await storage.setItem('key', createChunkedValue('abc'));

    await storage.setItem('key', 'short');

    expect(Object.fromEntries(rows)).toEqual({ key: 'short', 'key#1': '', 'key#2': '', 'key#count': '1' });
});

test('a removed value reads as null', async () => {
    const { storage } = createStorage();
    await storage.setItem('key', createChunkedValue('ab'));

    await storage.removeItem('key');

    expect(await storage.getItem('key')).toBeNull();
});

test.each([
    ['key', 'bc'],
    ['key#1', 'ac'],
    ['key#count', 'abc'],
])('a missing row %p is reported with the surviving text', async (rowKey, survivors) => {
    const { rows, storage } = createStorage();
    await storage.setItem('key', createChunkedValue('abc'));

    rows.delete(rowKey);

    await expect(storage.getItem('key')).rejects.toMatchObject({
        name: 'CorruptValueError',
        partialText: createChunkedValue(survivors),
    });
});
