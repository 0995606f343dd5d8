// Runs the EAS hook in a project with no settings and no media directory.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createProjectCopy, type ProjectCopy } from '../test/support/projectCopy';

let project: ProjectCopy;

beforeAll(() => {
  project = createProjectCopy(['package-lock.json', 'content', 'release', 'src']);
});

afterAll(() => project.deleteDirectory());

function runHook(environment: Record<string, string>) {
  return project.runCommand('npm run eas-build-post-install', environment);
}

test('a preview build gets the content asset and needs no settings', () => {
  expect(runHook({ EAS_BUILD_PROFILE: 'preview' })).toMatchObject({ status: 0 });
  expect(existsSync(path.join(project.directory, 'content/generated/content.db'))).toBe(true);
});

test('a production build fails and names the missing settings and content', () => {
  const { status, stderr } = runHook({ EAS_BUILD_PROFILE: 'production' });

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_AUDIO_HOST is not set');
  expect(stderr).toContain('No reciter is bundled');
  expect(stderr).toContain('Translation "it" is not supplied');
});

test('a failed content build does not hide the missing settings', () => {
  const { stderr } = runHook({ EAS_BUILD_PROFILE: 'production', MEDIA_DIR: 'missing-directory' });

  expect(stderr).toContain('missing-directory');
  expect(stderr).toContain('APPLE_TEAM_ID is not set');
});
