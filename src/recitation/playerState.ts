// The player's observable state. It changes on every word, so it is kept outside Redux.
import type { AyahReference } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import type { RepeatMode } from './playOrder';
import type { RecitedWord } from './timelineLookup';

/** `unavailable` follows a failed download or an unplayable file. `finished` follows An-Nas. */
export type PlaybackStatus = 'paused' | 'loading' | 'playing' | 'unavailable' | 'finished';

/** `surah` and `ayah` are the current ayah, which moves with or without audio. */
export interface PlayerState extends AyahReference {
  /** What the play button shows. */
  status: PlaybackStatus;
  /** Null when nothing is highlighted. */
  highlightedWord: RecitedWord['word'] | null;
  /** The ayah of `highlightedWord`. It trails `ayah` until that ayah's first word starts. */
  highlightedAyah: number;
  /** True when `highlightedWord` belongs to the basmala, not to `highlightedAyah`. */
  isBasmala: boolean;
  /** The offset in the surah's audio file. */
  positionMs: number;
  /** The current surah's timings. Null while they load, and when no reciter is bundled. */
  timeline: SurahTimeline | null;
  /** What the repeat button shows. It is not stored, so a later launch never loops by surprise. */
  repeatMode: RepeatMode;
}

export interface PlayerStore {
  getState: () => PlayerState;
  updateState: (changes: Partial<PlayerState>) => void;
  /** Returns a function that removes `listener`. */
  addStateListener: (listener: () => void) => () => void;
}

export function createPlayerStore({ surah, ayah }: AyahReference): PlayerStore {
  const listeners = new Set<() => void>();
  let state: PlayerState = {
    surah,
    ayah,
    status: 'paused',
    highlightedWord: null,
    highlightedAyah: ayah,
    isBasmala: false,
    positionMs: 0,
    timeline: null,
    repeatMode: 'off',
  };

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    addStateListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** True while the recitation advances or is about to, with or without sound. */
export function isPlaybackActive({ status }: PlayerState): boolean {
  return status === 'loading' || status === 'playing';
}

function includesWord(highlightedWord: PlayerState['highlightedWord'], word: number): boolean {
  return highlightedWord === word || highlightedWord === 'all';
}

export function isWordHighlighted(
  state: PlayerState,
  reference: AyahReference,
  word: number,
): boolean {
  const isHighlightedAyah =
    state.surah === reference.surah && state.highlightedAyah === reference.ayah;
  return isHighlightedAyah && !state.isBasmala && includesWord(state.highlightedWord, word);
}

export function isBasmalaWordHighlighted(state: PlayerState, surah: number, word: number): boolean {
  return state.surah === surah && state.isBasmala && includesWord(state.highlightedWord, word);
}
