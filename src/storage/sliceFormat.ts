// The stored format of a persisted slice: its migrations, and a schema for each field.
import { createMigrate, type MigrationManifest, type PersistedState } from 'redux-persist';
import * as v from 'valibot';

/** The format version of every persisted slice. */
export const SLICE_FORMAT_VERSION = 2;

export interface SliceFormat<State> {
  /** The compiler rejects a field of `State` that has no schema, or a schema of another type. */
  fieldSchemas: { [Field in keyof State]-?: v.GenericSchema<unknown, State[Field]> };
  /** Keyed by the version that each one produces. Its input has not been validated. */
  migrations?: MigrationManifest;
}

interface ParsedSlice {
  /** Omits unknown and invalid fields. redux-persist gives an omitted field its default. */
  state: PersistedState;
  hasInvalidFields: boolean;
}

export async function parseStoredSlice<State>(
  storedState: NonNullable<PersistedState>,
  { fieldSchemas, migrations = {} }: SliceFormat<State>,
): Promise<ParsedSlice> {
  const schemas = new Map(Object.entries<v.GenericSchema>(fieldSchemas));
  const migratedState = await createMigrate(migrations)(storedState, SLICE_FORMAT_VERSION);
  const knownEntries = Object.entries({ ...migratedState }).filter(([field]) => schemas.has(field));
  const validEntries = knownEntries.filter(([field, value]) =>
    v.is(schemas.get(field) ?? v.never(), value),
  );
  return {
    state: { ...Object.fromEntries(validEntries), _persist: storedState._persist },
    hasInvalidFields: validEntries.length < knownEntries.length,
  };
}
