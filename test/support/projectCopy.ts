// Runs build tools in a temporary copy of the project, so that they cannot modify the original.
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { cpSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const BASE_ENVIRONMENT = {
  PATH: process.env.PATH,
  HOME: process.env.HOME,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export interface ProjectCopy {
  directory: string;
  /** Runs `command` offline. Of the caller's environment it inherits only PATH and HOME. */
  runCommand(command: string, environment?: Record<string, string>): SpawnSyncReturns<string>;
  deleteDirectory(): void;
}

/** Copies package.json and `relativePaths`, and links node_modules. */
export function createProjectCopy(relativePaths: string[]): ProjectCopy {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'mawqut copy ')));
  for (const relativePath of ['package.json', ...relativePaths]) {
    cpSync(path.join(PROJECT_ROOT, relativePath), path.join(directory, relativePath), {
      recursive: true,
      filter: (sourcePath) => path.basename(sourcePath) !== 'generated',
    });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));

  return {
    directory,
    runCommand: (command, environment) =>
      spawnSync(command, {
        cwd: directory,
        env: { ...BASE_ENVIRONMENT, ...environment },
        encoding: 'utf8',
        shell: true,
      }),
    deleteDirectory: () => rmSync(directory, { recursive: true, force: true }),
  };
}
