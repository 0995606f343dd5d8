import { createUserDatabaseFile } from './userDatabaseFile';

/** By URI, the statements that each database file has received. */
const mockFiles = new Map<string, string[]>();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/SQLite',
  async openDatabaseAsync(fileName: string) {
    const uri = `file:///SQLite/${fileName}`;
    const statements = mockFiles.get(uri) ?? [];
    mockFiles.set(uri, statements);
    return { execAsync: async (sql) => statements.push(sql), closeAsync: async () => {} };
  },
}));
jest.mock('expo-file-system', () => ({
  File: function createFile(directoryUri: string, fileName: string) {
    const uri = `${directoryUri}/${fileName}`;
    return {
      uri,
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
      copy: async (destination) => mockFiles.set(destination.uri, [...mockFiles.get(uri)]),
      moveSync(destination) {
        mockFiles.set(destination.uri, mockFiles.get(uri));
        mockFiles.delete(uri);
      },
    };
  },
}));

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(1000);
  mockFiles.clear();
  mockFiles.set('file:///SQLite/mawqut.db', ['old']);
  mockFiles.set('file:///SQLite/mawqut.db-journal', []);
});

test('a replacement keeps the replaced file under another name, without its journal', async () => {
  await createUserDatabaseFile().replaceUserDatabase((database) => database.execAsync('new'));

  expect(Object.fromEntries(mockFiles)).toEqual({
    'file:///SQLite/mawqut.db': ['new'],
    'file:///SQLite/mawqut-damaged-1000.db': ['old'],
  });
});

test('a write after a replacement reaches the new file', async () => {
  const { openUserDatabase, replaceUserDatabase } = createUserDatabaseFile();
  await openUserDatabase();
  await replaceUserDatabase(async () => {});

  await (await openUserDatabase()).execAsync('later');

  expect(mockFiles.get('file:///SQLite/mawqut.db')).toEqual(['later']);
});

test('a replacement that cannot be filled leaves the database as it was', async () => {
  const { replaceUserDatabase } = createUserDatabaseFile();

  await expect(replaceUserDatabase(() => Promise.reject(new Error('ENOSPC')))).rejects.toThrow();

  expect(mockFiles.get('file:///SQLite/mawqut.db')).toEqual(['old']);
});

test('a replacement does not inherit the rows of an interrupted one', async () => {
  mockFiles.set('file:///SQLite/mawqut-replacement.db', ['partial']);

  await createUserDatabaseFile().replaceUserDatabase((database) => database.execAsync('new'));

  expect(mockFiles.get('file:///SQLite/mawqut.db')).toEqual(['new']);
});
