import AsyncStorage from '@react-native-async-storage/async-storage';

import { readContentBytes, readNotesBytes } from '../../test/support/contentDatabase';
import {
  assetFiles,
  databaseFiles,
  defaultDatabaseDirectory,
  disk,
  importDatabaseFromAssetAsync,
} from '../../test/support/sqliteFiles';
import { createContentOpener, createNotesOpener } from './contentOpener';
import { getSurahs } from './surahs';

jest.mock('expo-sqlite', () => jest.requireActual('../../test/support/sqliteFiles'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const ASSET = { assetId: 1, notesAssetId: 2, version: 'first' };
const UPDATED_ASSET = { assetId: 1, notesAssetId: 2, version: 'second' };

/** Resolves once the import has begun. It never finishes, as if the process were killed. */
function startUnfinishedImport(asset): Promise<void> {
  return new Promise((resolve) => {
    importDatabaseFromAssetAsync.mockImplementationOnce(() => new Promise(() => resolve()));
    void createContentOpener(asset)();
  });
}

beforeAll(() => {
  assetFiles.set(ASSET.assetId, readContentBytes());
  assetFiles.set(ASSET.notesAssetId, readNotesBytes());
});

beforeEach(async () => {
  databaseFiles.clear();
  disk.maxFileCount = Infinity;
  importDatabaseFromAssetAsync.mockClear();
  await AsyncStorage.clear();
});

test('concurrent calls share one connection', async () => {
  const getDatabase = createContentOpener(ASSET);

  const [first, second] = await Promise.all([getDatabase(), getDatabase()]);

  expect(second).toBe(first);
});

test('a second launch does not import again', async () => {
  await createContentOpener(ASSET)();
  await createContentOpener(ASSET)();

  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});

test('a new version replaces the old copy', async () => {
  await createContentOpener(ASSET)();
  await createContentOpener(UPDATED_ASSET)();

  expect([...databaseFiles.keys()]).toEqual(['content-second.db']);
});

test('the old copy outlasts the import of its replacement', async () => {
  await createContentOpener(ASSET)();
  await startUnfinishedImport(UPDATED_ASSET);

  expect(databaseFiles.has('content-first.db')).toBe(true);
});

test('the old copy is deleted when an interrupted replacement is repeated', async () => {
  await createContentOpener(ASSET)();
  await startUnfinishedImport(UPDATED_ASSET);
  await createContentOpener(UPDATED_ASSET)();

  expect([...databaseFiles.keys()]).toEqual(['content-second.db']);
});

test('a new version opens on a disk with room for one copy', async () => {
  await createContentOpener(ASSET)();
  disk.maxFileCount = 1;

  expect(await getSurahs(await createContentOpener(UPDATED_ASSET)())).toHaveLength(114);
});

test('a copy that is already imported is excluded from backup', async () => {
  const excludeFromBackup = jest.fn(async () => {});
  await createContentOpener(ASSET)();
  await createContentOpener(ASSET, excludeFromBackup)();

  expect(excludeFromBackup).toHaveBeenCalledWith(`${defaultDatabaseDirectory}/content-first.db`);
});

test('a copy that cannot be excluded from backup still opens', async () => {
  const getDatabase = createContentOpener(ASSET, () => Promise.reject(new Error('read-only')));

  expect(await getSurahs(await getDatabase())).toHaveLength(114);
});

test('a new version opens when the old copy is already absent', async () => {
  await createContentOpener(ASSET)();
  databaseFiles.clear();

  expect(await getSurahs(await createContentOpener(UPDATED_ASSET)())).toHaveLength(114);
});

test('an interrupted import is repeated on the next launch', async () => {
  const assetBytes = assetFiles.get(ASSET.assetId);
  importDatabaseFromAssetAsync.mockImplementationOnce(async (name) => {
    databaseFiles.set(name, assetBytes.subarray(0, -100));
    throw new Error('process killed');
  });
  await expect(createContentOpener(ASSET)()).rejects.toThrow('process killed');

  await createContentOpener(ASSET)();

  expect(databaseFiles.get('content-first.db').length).toBe(assetBytes.length);
});

test.each([0, 5_000_000])('a copy later truncated to %i bytes is replaced', async (byteCount) => {
  await createContentOpener(ASSET)();
  databaseFiles.set('content-first.db', assetFiles.get(ASSET.assetId).subarray(0, byteCount));

  expect(await getSurahs(await createContentOpener(ASSET)())).toHaveLength(114);
});

test('a failed import is retried by the next call', async () => {
  const getDatabase = createContentOpener(ASSET);
  importDatabaseFromAssetAsync.mockRejectedValueOnce(new Error('disk full'));

  await expect(getDatabase()).rejects.toThrow('disk full');
  expect(await getSurahs(await getDatabase())).toHaveLength(114);
});

describe('the notes', () => {
  async function openBothFiles(asset) {
    await createContentOpener(asset)();
    await createNotesOpener(asset)();
  }

  test('are not imported with the content', async () => {
    createNotesOpener(ASSET);
    await createContentOpener(ASSET)();

    expect([...databaseFiles.keys()]).toEqual(['content-first.db']);
  });

  test('are imported once, beside the content', async () => {
    await openBothFiles(ASSET);
    await openBothFiles(ASSET);

    expect(importDatabaseFromAssetAsync.mock.calls).toEqual([
      ['content-first.db', { assetId: ASSET.assetId }],
      ['notes-first.db', { assetId: ASSET.notesAssetId }],
    ]);
  });

  test('of a new version replace the old copy', async () => {
    await openBothFiles(ASSET);
    await openBothFiles(UPDATED_ASSET);

    expect([...databaseFiles.keys()]).toEqual(['content-second.db', 'notes-second.db']);
  });
});
