// Reads data files from the pinned packages.
import { readFileSync } from 'node:fs';

/** Reads the file at run time, so that neither the compiler nor Jest parses megabytes of data. */
export function readPackageJson<Data>(modulePath: string): Data {
  return JSON.parse(readFileSync(require.resolve(modulePath), 'utf8'));
}

/** Returns `items[index]`, or throws a RangeError when it is absent. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items.`);
  return item;
}
