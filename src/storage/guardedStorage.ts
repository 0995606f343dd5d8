// Wraps AsyncStorage for redux-persist, which would overwrite a value that it could not read.
import type { Storage } from 'redux-persist';

import {
  classifyReadError,
  classifyWriteError,
  NewerFormatError,
  type ReadErrorKind,
  type WriteErrorKind,
} from './storageErrors';

/** The format version of every persisted slice. */
export const SLICE_FORMAT_VERSION = 1;

interface GuardOptions {
  isFieldValid: (key: string, field: string, value: unknown) => boolean;
  /** Receives null when no key has an error. */
  onErrorChange: (error: ReadErrorKind | WriteErrorKind | null) => void;
  /** Called when corrupt fields were dropped. The original is kept under `<key>.corrupt`. */
  onReset: () => void;
  /** Writes are discarded while this returns false. */
  isWritable: () => boolean;
}

export interface GuardedStorage extends Storage {
  /** Repeats each failed write, and calls `reloadKey`, which must read it, for each unread key. */
  retryFailures(reloadKey: (key: string) => Promise<void>): Promise<void>;
}

function parseJson(text: unknown): unknown {
  try {
    return typeof text === 'string' ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

function parseJsonObject(text: unknown): Record<string, unknown> | null {
  const value = parseJson(text);
  return typeof value === 'object' && !Array.isArray(value) && value ? { ...value } : null;
}

export function createGuardedStorage(storage: Storage, options: GuardOptions): GuardedStorage {
  const readErrors = new Map<string, ReadErrorKind>();
  const failedWrites = new Map<string, { value: string; error: WriteErrorKind }>();

  function recordError(): void {
    const [readError] = readErrors.values();
    const [failedWrite] = failedWrites.values();
    options.onErrorChange(readError ?? failedWrite?.error ?? null);
  }

  /** redux-persist stores a JSON object whose values are themselves JSON text. */
  async function readValidFields(key: string): Promise<string | null> {
    const storedText: string | null = await storage.getItem(key);
    if (!storedText) return null;
    const fields = parseJsonObject(storedText);
    const version = Number(parseJsonObject(fields?._persist)?.version);
    if (version > SLICE_FORMAT_VERSION) throw new NewerFormatError(version, SLICE_FORMAT_VERSION);

    const entries = Object.entries(fields ?? {});
    const validEntries = entries.filter(([field, text]) => {
      const value = parseJson(text);
      return value !== undefined && options.isFieldValid(key, field, value);
    });
    if (fields && validEntries.length === entries.length) return storedText;

    await storage.setItem(`${key}.corrupt`, storedText);
    options.onReset();
    return JSON.stringify(Object.fromEntries(validEntries));
  }

  async function getItem(key: string): Promise<string | null> {
    try {
      const text = await readValidFields(key);
      readErrors.delete(key);
      return text;
    } catch (error) {
      readErrors.set(key, classifyReadError(error));
      recordError();
      return null;
    }
  }

  async function setItem(key: string, value: string): Promise<void> {
    if (!options.isWritable() || readErrors.has(key)) return;
    // A newer value supersedes a failed one, which a retry must not write after it.
    failedWrites.delete(key);
    try {
      await storage.setItem(key, value);
      failedWrites.delete(key);
    } catch (error) {
      failedWrites.set(key, { value, error: classifyWriteError(error) });
    }
    recordError();
  }

  return {
    getItem,
    setItem,
    removeItem: (key) => storage.removeItem(key),
    async retryFailures(reloadKey) {
      await Promise.all([...failedWrites].map(([key, { value }]) => setItem(key, value)));
      await Promise.all([...readErrors.keys()].map(reloadKey));
      // Only now, so that the lock never runs on the defaults that stood in for an unread key.
      recordError();
    },
  };
}
