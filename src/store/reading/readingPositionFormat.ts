// The stored format of the reading position.
import type { PersistedState } from 'redux-persist';
import * as v from 'valibot';

import { getAyahIndex, isValidAyah } from '../../quran/ayah';
import { isValidPage } from '../../quran/pages';
import type { SliceFormat } from '../../storage/sliceFormat';
import { FORMAT_1_READ_AYAH_COUNT, type ReadingPositionState } from './readingPositionSlice';

const AYAH_SCHEMA = v.pipe(
  v.object({ surah: v.number(), ayah: v.number() }),
  v.check(({ surah, ayah }) => isValidAyah(surah, ayah)),
);
const POSITION_SCHEMA = v.intersect([AYAH_SCHEMA, v.object({ readAyahCount: v.number() })]);
const PAGE_SCHEMA = v.pipe(v.number(), v.check(isValidPage));

/** Format 1 stored the feed's ayah and the Mushaf's page separately, from 1:1 and page 1. */
function migrateToFormat2(state: PersistedState): PersistedState {
  const { reelsAyah, mushafPage }: Record<string, unknown> = { ...state };
  const fields: Partial<ReadingPositionState> = {};
  if (v.is(AYAH_SCHEMA, reelsAyah) && getAyahIndex(reelsAyah) > 0) {
    fields.current = { ...reelsAyah, readAyahCount: FORMAT_1_READ_AYAH_COUNT };
  }
  if (v.is(PAGE_SCHEMA, mushafPage) && mushafPage > 1) fields.format1Page = mushafPage;
  return state && { ...state, ...fields };
}

export const READING_POSITION_FORMAT: SliceFormat<ReadingPositionState> = {
  fieldSchemas: {
    current: POSITION_SCHEMA,
    recent: v.array(POSITION_SCHEMA),
    interruption: v.nullable(v.object({ ruleId: v.string(), returnAyah: AYAH_SCHEMA })),
    isReturnOffered: v.boolean(),
    format1Page: v.nullable(PAGE_SCHEMA),
  },
  migrations: { 2: migrateToFormat2 },
};
