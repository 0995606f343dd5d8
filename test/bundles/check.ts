// Exports the iOS and Android bundles, checks what they contain and prints their sizes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../../dev/server/runExpo';
import { PROJECT_DIRECTORY } from '../../dev/server/serverConfig';
import { getReciters } from '../../src/quran/reciters';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|test|node_modules\/mawqut-dev)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Data>(relativePath: string): Data {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((sum, size) => sum + size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function exportBundles(): void {
  const cliArguments = ['export', '--source-maps', '--dump-assetmap'];
  cliArguments.push('--output-dir', OUTPUT_DIRECTORY);
  for (const platform of PLATFORMS) cliArguments.push('--platform', platform);
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') cliArguments.push('--no-bytecode');
  runExpo(PROJECT_DIRECTORY, cliArguments);
}

function assertNoDevelopmentFiles(relativePaths: string[]): void {
  const developmentPaths = relativePaths.filter((file) => DEVELOPMENT_PATH_PATTERN.test(file));
  assert.deepEqual(developmentPaths, [], `Development files ship: ${developmentPaths.join(', ')}`);
}

function checkBundle(platform: Platform): void {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);

  assert.ok(sources.includes('/src/App.tsx'), `${bundle}.map does not list /src/App.tsx.`);
  assertNoDevelopmentFiles(sources);

  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${assetSize}`);
}

async function checkAssets(): Promise<void> {
  const assetMap = readOutputJson<Record<string, { files: string[] }>>('assetmap.json');
  const assetPaths = [...new Set(Object.values(assetMap).flatMap((asset) => asset.files))];
  assertNoDevelopmentFiles(assetPaths.map((file) => path.relative(PROJECT_DIRECTORY, file)));

  const iconFontNames = assetPaths
    .filter((file) => file.includes('vector-icons'))
    .map((file) => path.basename(file));
  assert.deepEqual(iconFontNames, ['Ionicons.ttf']);

  const databasePaths = assetPaths.filter((file) => file.endsWith('.db')).sort();
  const databaseNames = databasePaths.map((file) => path.basename(file));
  assert.deepEqual(databaseNames, ['content.db', 'notes.db']);
  const reciters = await getReciters(await openSqlJsDatabase(readFileSync(databasePaths[0])));
  const testReciterIds = reciters.map(({ id }) => id).filter((id) => id.startsWith('test-'));
  assert.deepEqual(testReciterIds, [], `Test reciters ship: ${testReciterIds.join(', ')}`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
void checkAssets().then(() => console.log('The bundles contain no development code or content.'));
