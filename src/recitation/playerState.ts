// The player's observable state. It changes on every word, so it is kept outside Redux.
import type { AyahReference } from '../quran/ayah';
import type { SurahTimeline } from '../quran/timeline';
import type { RecitedWord } from './timelineLookup';

/** `unavailable` follows a failed download or an unplayable file. `finished` follows An-Nas. */
export type PlaybackStatus =
  'paused' | 'loading' | 'downloading' | 'playing' | 'unavailable' | 'finished';

/** `surah` and `ayah` are the current ayah, which moves with or without audio. */
export interface PlayerState extends AyahReference {
  /** What the play button shows. */
  status: PlaybackStatus;
  /** Null when nothing is highlighted. */
  litWord: RecitedWord['word'] | null;
  /** The ayah of `litWord`. It trails `ayah` until that ayah's first word starts. */
  litAyah: number;
  /** True when `litWord` belongs to the basmala, not to `litAyah`. */
  isBasmala: boolean;
  /** The offset in the surah's audio file. */
  positionMs: number;
  /** The current surah's timings. Null while they load, and when no reciter is bundled. */
  timeline: SurahTimeline | null;
  /** From 0 to 1 while `status` is `downloading`. */
  downloadFraction: number;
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
    litWord: null,
    litAyah: ayah,
    isBasmala: false,
    positionMs: 0,
    timeline: null,
    downloadFraction: 0,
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

/** True while audio plays or is about to. */
export function isPlaybackActive({ status }: PlayerState): boolean {
  return status === 'loading' || status === 'downloading' || status === 'playing';
}

function includesWord(litWord: PlayerState['litWord'], word: number): boolean {
  return litWord === word || litWord === 'all';
}

export function isWordLit(state: PlayerState, reference: AyahReference, word: number): boolean {
  const isLitAyah = state.surah === reference.surah && state.litAyah === reference.ayah;
  return isLitAyah && !state.isBasmala && includesWord(state.litWord, word);
}

export function isBasmalaWordLit(state: PlayerState, surah: number, word: number): boolean {
  return state.surah === surah && state.isBasmala && includesWord(state.litWord, word);
}
