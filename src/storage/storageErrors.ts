// Classifies the errors of SQLite and AsyncStorage.

export type ReadErrorKind = 'dataUnreadable' | 'dataTooNew';
export type WriteErrorKind = 'writeFailed' | 'diskFull';

/** SQLITE_FULL, ENOSPC and NSFileWriteOutOfSpaceError, as their messages read. */
const DISK_FULL_PATTERN = /disk is full|no space left|out of space|Code=640\b/i;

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
  return DISK_FULL_PATTERN.test(String(error)) ? 'diskFull' : 'writeFailed';
}
