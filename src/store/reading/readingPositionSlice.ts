// The reading position that both readers share, and the recent ones. Persisted in AsyncStorage.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AyahReference, getAyahIndex } from '../../quran/ayah';

const MAX_RECENT_COUNT = 3;
/** Format 1 stored no run length. Its positions rank as about one five-minute reading. */
export const FORMAT_1_READ_AYAH_COUNT = 20;

export interface ReadingPosition extends AyahReference {
  /** The length of the run of reading that led here. */
  readAyahCount: number;
}

export interface ReadingPositionState {
  /** Where both readers open. */
  current: ReadingPosition;
  /** The positions that jumps left, newest first. */
  recent: ReadingPosition[];
  /** The rule whose reading `current` is in, and the ayah that the jump to it left. */
  interruption: { ruleId: string; returnAyah: AyahReference } | null;
  /** True from a jump until the visit ends. */
  isReturnOffered: boolean;
  /** Format 1's Mushaf page, until the content database has given its first ayah. */
  format1Page: number | null;
}

interface Jump {
  target: AyahReference;
  /** The armed rule whose first unread ayah is `target`. */
  ruleId: string | null;
}

const initialState: ReadingPositionState = {
  current: { surah: 1, ayah: 1, readAyahCount: 0 },
  recent: [],
  interruption: null,
  isReturnOffered: false,
  format1Page: null,
};

export function isSameAyah(first: AyahReference, second: AyahReference): boolean {
  return first.surah === second.surah && first.ayah === second.ayah;
}

/** Beyond `MAX_RECENT_COUNT`, drops the oldest position that does not have the longest run. */
function addRecentPosition(recent: ReadingPosition[], added: ReadingPosition): ReadingPosition[] {
  const duplicate = recent.find((position) => isSameAyah(position, added));
  const positions = [
    { ...added, readAyahCount: Math.max(added.readAyahCount, duplicate?.readAyahCount ?? 0) },
    ...recent.filter((position) => position !== duplicate),
  ];
  if (positions.length <= MAX_RECENT_COUNT) return positions;

  const longest = positions.reduce((first, second) =>
    second.readAyahCount > first.readAyahCount ? second : first,
  );
  const dropped = positions.findLast((position) => position !== longest);
  return positions.filter((position) => position !== dropped);
}

/** A `target` that is a recent position continues that position's run. */
function replaceCurrentPosition(state: ReadingPositionState, target: AyahReference): void {
  const previous = state.current;
  if (isSameAyah(previous, target)) return;
  const resumed = state.recent.find((position) => isSameAyah(position, target));
  const others = state.recent.filter((position) => position !== resumed);
  state.recent = previous.readAyahCount > 0 ? addRecentPosition(others, previous) : others;
  state.current = resumed ?? { surah: target.surah, ayah: target.ayah, readAyahCount: 0 };
}

/** True for a jump to the same or the next ayah, or within the reading of one rule. */
function continuesRun({ current, interruption }: ReadingPositionState, jump: Jump): boolean {
  const distance = getAyahIndex(jump.target) - getAyahIndex(current);
  const isSameRule = jump.ruleId === interruption?.ruleId && jump.target.surah === current.surah;
  return distance === 0 || distance === 1 || isSameRule;
}

function getNextInterruption(
  { current, interruption }: ReadingPositionState,
  { target, ruleId }: Jump,
): ReadingPositionState['interruption'] {
  const returnAyah = interruption?.returnAyah ?? { surah: current.surah, ayah: current.ayah };
  if (isSameAyah(target, returnAyah)) return null;
  if (ruleId !== null) return { ruleId, returnAyah };
  return target.surah === current.surah ? interruption : null;
}

export const readingPositionSlice = createSlice({
  name: 'readingPosition',
  initialState,
  reducers: {
    /** Follows a swipe, a page turn, a seek or playback. */
    movePosition(state, { payload: { surah, ayah } }: PayloadAction<AyahReference>) {
      state.current = { ...state.current, surah, ayah };
    },
    applyJump(state, { payload: jump }: PayloadAction<Jump>) {
      if (continuesRun(state, jump)) {
        state.current = { ...state.current, surah: jump.target.surah, ayah: jump.target.ayah };
        return;
      }
      const isReturn = state.recent.some((position) => isSameAyah(position, jump.target));
      state.isReturnOffered = jump.ruleId !== null || !isReturn;
      state.interruption = getNextInterruption(state, jump);
      replaceCurrentPosition(state, jump.target);
    },
    /** A rule's reading stays a run of 1, so that Al-Kahf cannot outrank the user's own reading. */
    extendRun(state) {
      if (!state.interruption || state.current.readAyahCount === 0)
        state.current.readAyahCount += 1;
    },
    endInterruption(state) {
      if (state.interruption) replaceCurrentPosition(state, state.interruption.returnAyah);
      state.interruption = null;
    },
    clearReturnOffer(state) {
      state.isReturnOffered = false;
    },
    /** The payload is the first ayah of `format1Page`. It becomes current if the feed was unused. */
    resolveFormat1Page(state, action: PayloadAction<AyahReference>) {
      const position = { ...action.payload, readAyahCount: FORMAT_1_READ_AYAH_COUNT };
      if (isSameAyah(state.current, initialState.current)) state.current = position;
      else state.recent = addRecentPosition(state.recent, position);
      state.format1Page = null;
    },
  },
  selectors: {
    selectCurrentAyah: (state): AyahReference => state.current,
    selectRecentPositions: (state) => state.recent,
    /** The position that the readers offer to go back to. */
    selectReturnAyah: (state): AyahReference | null =>
      state.isReturnOffered ? (state.recent[0] ?? null) : null,
  },
});

export const {
  movePosition,
  applyJump,
  extendRun,
  endInterruption,
  clearReturnOffer,
  resolveFormat1Page,
} = readingPositionSlice.actions;
export const { selectCurrentAyah, selectRecentPositions, selectReturnAyah } =
  readingPositionSlice.selectors;
