// Counts reading time for a reader, and keeps the screen awake meanwhile.
import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import type { VisibleAyah } from '../../lock/reading/ayahDwell';
import type { ReadingMode } from '../../lock/types';
import { formatAyahKey } from '../../quran/ayah';
import { isPlaybackActive } from '../../recitation/playerState';
import type { RootState } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReadingStatus } from '../../store/lock/lockSlice';
import { type ReadingHandle, startReading } from '../../store/reading/readingThunks';
import { usePlayer, usePlayerState } from '../player/PlayerContext';
import { useKeepAwakeWhile } from '../ui/useKeepAwakeWhile';
import type { ReaderActions } from './ReaderContext';

interface ReadingSession {
  actions: ReaderActions;
  /** Call at the start of every touch inside the reader. */
  recordTouchStart: () => void;
}

function selectIsCounting(state: RootState): boolean {
  return ['counting', 'expiring'].includes(selectReadingStatus(state));
}

function selectIsAwaitingTouch(state: RootState): boolean {
  return ['expiring', 'idle'].includes(selectReadingStatus(state));
}

/** A wait for audio earns no time, but the screen must not lock during it. */
function useKeepAwakeWhileReading(): void {
  const isCounting = useAppSelector(selectIsCounting);
  const isPlayerActive = usePlayerState(isPlaybackActive);
  useKeepAwakeWhile(isCounting || isPlayerActive);
}

function usePauseSilentPlaybackWhenIdle(): void {
  const player = usePlayer();
  const shouldPause = useAppSelector(
    (state) => !state.preferences.isSoundEnabled && selectReadingStatus(state) === 'idle',
  );

  useEffect(() => {
    if (shouldPause) player.pausePlayback();
  }, [player, shouldPause]);
}

export function useReadingSession(mode: ReadingMode, visibleAyahs: VisibleAyah[]): ReadingSession {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const player = usePlayer();
  const handleRef = useRef<ReadingHandle | null>(null);
  // Whether the latest touch began while the count had stopped or was about to.
  const isWakingTouchRef = useRef(false);

  useEffect(() => {
    const handle = dispatch(startReading({ mode, getAudioPositionMs: player.getPlayedMs }));
    const removeListener = player.addHeardListener((reference) =>
      handle.recordAyahHeard(formatAyahKey(reference)),
    );
    handleRef.current = handle;
    return () => {
      handleRef.current = null;
      removeListener();
      handle.stopReading();
    };
  }, [dispatch, mode, player]);
  useEffect(() => handleRef.current?.setVisibleAyahs(visibleAyahs), [visibleAyahs]);
  useKeepAwakeWhileReading();
  usePauseSilentPlaybackWhenIdle();

  return useMemo(() => {
    const recordInteraction = () => handleRef.current?.recordInteraction();
    return {
      recordTouchStart() {
        isWakingTouchRef.current = selectIsAwaitingTouch(store.getState());
        recordInteraction();
      },
      actions: {
        recordInteraction,
        setFingerDown: (isFingerDown) => handleRef.current?.setFingerDown(isFingerDown),
        playFromText(reference, word) {
          // A screen reader's press is preceded by no touch.
          const isWaking = isWakingTouchRef.current || selectIsAwaitingTouch(store.getState());
          isWakingTouchRef.current = false;
          recordInteraction();
          if (!isWaking) player.playFrom(reference, word);
        },
      },
    };
  }, [player, store]);
}
