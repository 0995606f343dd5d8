// Access to the optional reference data in ../shared, beside the project.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function getSharedPath(relativePath: string): string {
  return path.resolve(__dirname, '../../../shared', relativePath);
}

export function readSharedJson<Data>(relativePath: string): Data {
  return JSON.parse(readFileSync(getSharedPath(relativePath), 'utf8'));
}

/** Jest runs `defineTests` even for a skipped suite, so read the data inside the tests. */
export function describeWithSharedData(name: string, defineTests: () => void): void {
  if (existsSync(getSharedPath('.'))) {
    describe(name, defineTests);
    return;
  }
  process.stderr.write(`Skipping "${name}": ../shared is absent.\n`);
  describe.skip(name, defineTests);
}
