// Gives components the player, and hooks that redraw only when the selected value changes.
import { createContext, useContext, useSyncExternalStore } from 'react';

import type { AyahReference } from '../../quran/ayah';
import type { Player } from '../../recitation/player';
import { isWordHighlighted, type PlayerState } from '../../recitation/playerState';

/** The function creates the player on its first call. */
export const PlayerContext = createContext<(() => Player) | null>(null);

export function usePlayer(): Player {
  const getPlayer = useContext(PlayerContext);
  if (!getPlayer) throw new Error('usePlayer was called outside PlayerProvider.');
  return getPlayer();
}

/** `selectValue` must return a primitive or an object that the state already holds. */
export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  const player = usePlayer();
  return useSyncExternalStore(player.addStateListener, () => selectValue(player.getState()));
}

/** True for every word of a recited ayah that has no word timings. */
export function useIsWordHighlighted(reference: AyahReference, word: number): boolean {
  return usePlayerState((state) => isWordHighlighted(state, reference, word));
}
