// The part of expo-file-system that the audio store uses, in a new temporary directory for each test.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

let rootPath: string | undefined;

/** A write that exceeds `availableDiskSpace` fails and leaves part of its file. */
export const Paths = { cache: '', document: '', availableDiskSpace: Infinity };

export function deleteFileSystem(): void {
  if (rootPath) fs.rmSync(rootPath, { recursive: true, force: true });
}

export function resetFileSystem(): void {
  deleteFileSystem();
  rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'mawqut-files-'));
  Paths.cache = fs.mkdirSync(path.join(rootPath, 'cache'), { recursive: true });
  Paths.document = fs.mkdirSync(path.join(rootPath, 'document'), { recursive: true });
  Paths.availableDiskSpace = Infinity;
}

export function listFilePaths(directoryPath = rootPath): string[] {
  return fs
    .readdirSync(directoryPath, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

class Entry {
  uri: string;

  constructor(parent: string | Entry, ...names: string[]) {
    this.uri = path.join(typeof parent === 'string' ? parent : parent.uri, ...names);
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  get size() {
    return listFilePaths(this.uri).reduce((sum, filePath) => sum + fs.statSync(filePath).size, 0);
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.uri).size;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  write(bytes: Uint8Array) {
    fs.writeFileSync(this.uri, bytes.subarray(0, Paths.availableDiskSpace));
    if (this.size < bytes.length) throw new Error('write failed: ENOSPC (No space left on device)');
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}
