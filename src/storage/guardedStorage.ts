// Wraps AsyncStorage for redux-persist, which would overwrite a value that it could not read.
import type { Storage } from 'redux-persist';

import { SLICE_FORMAT_VERSION } from './sliceFormat';
import {
  classifyReadError,
  classifyWriteError,
  NewerFormatError,
  type ReadErrorKind,
  type WriteErrorKind,
} from './storageErrors';

interface GuardOptions {
  /** Receives null when no key has an error. */
  onErrorChange: (kind: ReadErrorKind | WriteErrorKind | null) => void;
  /** Called when corrupt fields are about to be dropped. */
  onReset: () => void;
  /** Writes are discarded while this returns false. */
  isWritable: () => boolean;
}

export interface GuardedStorage extends Storage {
  /** Copies the stored text to `<key>.corrupt`. After a failure, `key` is not overwritten. */
  backUpCorruptItem(key: string): Promise<void>;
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
  const failedWrites = new Map<string, { value: string; errorKind: WriteErrorKind }>();

  function publishError(): void {
    const [readError] = readErrors.values();
    const [failedWrite] = failedWrites.values();
    options.onErrorChange(readError ?? failedWrite?.errorKind ?? null);
  }

  function recordReadError(key: string, error: unknown): void {
    readErrors.set(key, classifyReadError(error));
    publishError();
  }

  async function backUpCorruptItem(key: string): Promise<void> {
    try {
      await storage.setItem(`${key}.corrupt`, await storage.getItem(key));
      options.onReset();
    } catch (error) {
      recordReadError(key, error);
    }
  }

  /** redux-persist stores a JSON object whose values are themselves JSON text. */
  async function readJsonFields(key: string): Promise<string | null> {
    const storedText: string | null = await storage.getItem(key);
    const fields = parseJsonObject(storedText);
    const version = Number(parseJsonObject(fields?._persist)?.version);
    if (version > SLICE_FORMAT_VERSION) throw new NewerFormatError(version, SLICE_FORMAT_VERSION);
    readErrors.delete(key);
    if (!storedText) return null;

    const entries = Object.entries(fields ?? {});
    const jsonEntries = entries.filter(([, text]) => parseJson(text) !== undefined);
    if (!fields || jsonEntries.length < entries.length) await backUpCorruptItem(key);
    return JSON.stringify(Object.fromEntries(jsonEntries));
  }

  async function getItem(key: string): Promise<string | null> {
    try {
      return await readJsonFields(key);
    } catch (error) {
      recordReadError(key, error);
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
      failedWrites.set(key, { value, errorKind: classifyWriteError(error) });
    }
    publishError();
  }

  return {
    getItem,
    setItem,
    backUpCorruptItem,
    removeItem: (key) => storage.removeItem(key),
    async retryFailures(reloadKey) {
      await Promise.all([...failedWrites].map(([key, { value }]) => setItem(key, value)));
      await Promise.all([...readErrors.keys()].map(reloadKey));
      // Only now, so that the lock never runs on the defaults that stood in for an unread key.
      publishError();
    },
  };
}
