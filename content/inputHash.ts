// Hashes everything that a content build depends on.
import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listEntries } from './mediaFiles';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const SOURCE_PATHS = [
  'package-lock.json',
  'content',
  'src/quran',
  'src/places',
  'src/i18n/digits.ts',
  'src/i18n/languages.ts',
].map((relativePath) => path.join(PROJECT_DIRECTORY, relativePath));

function listFiles(entryPath: string): string[] {
  if (path.basename(entryPath) === 'generated' || entryPath.endsWith('.test.ts')) return [];
  return statSync(entryPath).isDirectory()
    ? listEntries(entryPath).flatMap(listFiles)
    : [entryPath];
}

/** Source files count by content. Media files, which reach gigabytes, count by size and time. */
export function computeInputHash(scriptDirectory: string, mediaDirectory: string | null): string {
  const hash = createHash('sha256');
  for (const filePath of new Set([...SOURCE_PATHS, scriptDirectory].flatMap(listFiles))) {
    hash.update(readFileSync(filePath));
  }
  for (const filePath of mediaDirectory ? listEntries(mediaDirectory).flatMap(listFiles) : []) {
    const { size, mtimeMs } = statSync(filePath);
    hash.update(JSON.stringify([filePath, size, mtimeMs]));
  }
  return hash.digest('hex');
}
