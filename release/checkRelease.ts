// Builds the content asset and lists everything that a release lacks: `npm run release:check`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadProjectEnv } from '@expo/env';

import { findContentErrors } from './contentErrors';
import { runNpmScript } from './npmScript';
import { findSettingErrors } from './settingErrors';

const PROJECT_ROOT = path.resolve(__dirname, '..');
const CONTENT_DATABASE_PATH = path.join(PROJECT_ROOT, 'content/generated/content.db');

async function checkRelease(): Promise<void> {
  // The same .env files that Expo loads for a production bundle.
  loadProjectEnv(PROJECT_ROOT, { mode: 'production', silent: true });

  const isContentBuilt = runNpmScript('content');
  const contentErrors = isContentBuilt
    ? await findContentErrors(readFileSync(CONTENT_DATABASE_PATH))
    : ['The content build failed with the error above.'];
  const errors = [...findSettingErrors(process.env), ...contentErrors];

  if (errors.length === 0) {
    console.log('Release check passed.');
    return;
  }
  console.error('Release check failed. docs/release.md describes each requirement.');
  for (const error of errors) console.error(`- ${error}`);
  process.exitCode = 1;
}

void checkRelease();
