// Reads data files from the pinned packages.
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads by path, because a package's `exports` map can hide its data files. */
export function readPackageFile(modulePath: string): Buffer {
  return readFileSync(path.join(__dirname, '../node_modules', modulePath));
}

/** Reads the file at run time, so that neither the compiler nor Jest parses megabytes of data. */
export function readPackageJson<Data>(modulePath: string): Data {
  return JSON.parse(readPackageFile(modulePath).toString());
}

/** Returns `items[index]`, or throws a RangeError when it is absent. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items.`);
  return item;
}
