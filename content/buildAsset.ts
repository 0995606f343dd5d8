// Builds a content asset, unless its inputs are unchanged.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { computeInputHash } from './inputHash';
import { MediaError } from './mediaFiles';
import { type Content, readContent } from './readContent';
import { serializeContent, serializeNotes } from './serializeContent';

const VERSION_LENGTH = 12;

interface BuildOptions {
  /** The build script's directory. The output goes to its `generated` subdirectory. */
  scriptDirectory: string;
  transformContent?: (content: Content) => Content;
}

function getMediaDirectory(): string | null {
  if (!process.env.MEDIA_DIR) return null;
  const mediaDirectory = path.resolve(process.env.MEDIA_DIR);
  if (
    !['recitations', 'translations'].some((name) => existsSync(path.join(mediaDirectory, name)))
  ) {
    throw new MediaError(
      `MEDIA_DIR (${mediaDirectory}) has no recitations or translations directory.`,
    );
  }
  return mediaDirectory;
}

function writeDatabase(filePath: string, bytes: Uint8Array): void {
  writeFileSync(filePath, bytes);
  console.log(`Built ${path.relative('.', filePath)} (${(bytes.length / 1e6).toFixed(1)} MB).`);
}

async function writeAsset({ scriptDirectory, transformContent }: BuildOptions): Promise<void> {
  const outputDirectory = path.join(scriptDirectory, 'generated');
  const databasePath = path.join(outputDirectory, 'content.db');
  const notesPath = path.join(outputDirectory, 'notes.db');
  const versionPath = path.join(outputDirectory, 'version.json');
  const inputHashPath = path.join(outputDirectory, 'inputs.sha256');

  const mediaDirectory = getMediaDirectory();
  const inputHash = computeInputHash(scriptDirectory, mediaDirectory);
  const hasOutput = [databasePath, notesPath, versionPath, inputHashPath].every(existsSync);
  if (hasOutput && readFileSync(inputHashPath, 'utf8') === inputHash) {
    console.log(`${path.relative('.', databasePath)} is up to date.`);
    return;
  }

  const content = await readContent(mediaDirectory);
  const bytes = await serializeContent(transformContent?.(content) ?? content);
  const notesBytes = await serializeNotes(content);
  const hash = createHash('sha256').update(bytes).update(notesBytes).digest('hex');

  // The hash is removed first and written last, so an interrupted build is never skipped.
  rmSync(inputHashPath, { force: true });
  mkdirSync(outputDirectory, { recursive: true });
  writeDatabase(databasePath, bytes);
  writeDatabase(notesPath, notesBytes);
  writeFileSync(versionPath, JSON.stringify(hash.slice(0, VERSION_LENGTH)));
  writeFileSync(inputHashPath, inputHash);
}

/** Prints an error in the publisher's media and sets the exit code to 1. */
export async function buildAsset(options: BuildOptions): Promise<void> {
  try {
    await writeAsset(options);
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    console.error(`Content build failed: ${error.message}`);
    process.exitCode = 1;
  }
}
