// What the parts of a reader report to its reading session.
import { createContext, useContext } from 'react';

import type { AyahReference } from '../../quran/ayah';

export interface ReaderActions {
  /** For input that sends no touch: a screen reader, a keyboard or a mouse wheel. */
  recordInteraction: () => void;
  /** Call when a finger lands on the page and when it leaves. */
  setFingerDown: (isFingerDown: boolean) => void;
  /** Plays from a tapped word or ayah, unless the tap only resumes the count. */
  playFromText: (reference: AyahReference, word?: number) => void;
}

export const ReaderContext = createContext<ReaderActions | null>(null);

export function useReaderActions(): ReaderActions {
  const actions = useContext(ReaderContext);
  if (!actions) throw new Error('useReaderActions was called outside ReaderFrame.');
  return actions;
}
