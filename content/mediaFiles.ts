// File access for the publisher's media directory.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TextDecoder } from 'node:util';
import * as v from 'valibot';

/** An error in the publisher's input. Its message is printed without a stack trace. */
export class MediaError extends Error {}

/** Returns the sorted paths in `directory`, without hidden files. Empty if it does not exist. */
export function listEntries(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.'))
    .sort()
    .map((name) => path.join(directory, name));
}

/** Decodes the file as UTF-8 and parses it. Any failure becomes a MediaError that names the file. */
export function parseTextFile<Data>(filePath: string, parseText: (text: string) => Data): Data {
  try {
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    throw new MediaError(`${filePath}: ${(error as Error).message}`);
  }
}

/** Throws an error that names the first invalid field. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, JSON.parse(text), { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Error(`${v.getDotPath(issue) ?? 'root'}: ${issue.message}`);
}
