// Classifies the errors of SQLite and AsyncStorage.

export type ReadErrorKind = 'dataUnreadable' | 'dataTooNew';
export type WriteErrorKind = 'writeFailed' | 'diskFull' | 'dataDamaged';

/** SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError, as their messages read. */
const DISK_FULL_PATTERN = /disk is full|no space left|out of space|Code=640\b/i;
/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /malformed|file is not a database/i;

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored format version ${storedVersion} is newer than version ${supportedVersion}.`);
    this.name = 'NewerFormatError';
  }
}

export function classifyReadError(error: unknown): ReadErrorKind {
  return error instanceof NewerFormatError ? 'dataTooNew' : 'dataUnreadable';
}

export function classifyWriteError(error: unknown): WriteErrorKind {
  if (CORRUPTION_PATTERN.test(String(error))) return 'dataDamaged';
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'writeFailed';
}
