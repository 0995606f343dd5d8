// Counts reading time for a reader, keeps the screen awake meanwhile, and marks the unlock.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useMemo, useRef } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import { useStore } from 'react-redux';

import { useAppNavigation } from '../../navigation/routes';
import { type AyahKey, formatAyahKey } from '../../quran/ayah';
import type { RootState } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectReadingStatus } from '../../store/lock/lockSlice';
import { selectCurrentGoal } from '../../store/lock/prayerSelectors';
import { type ReadingHandle, startReading } from '../../store/reading/readingThunks';
import { selectRuleViews } from '../../store/rules/ruleSelectors';
import { usePlayer } from '../player/PlayerContext';
import { selectStatusLine } from './statusLine';

const OTHER_READER_ROUTE = { reels: 'Mushaf', mushaf: 'Reels' } as const;

type ReaderMode = keyof typeof OTHER_READER_ROUTE;

interface ReadingSession {
  /** For input that sends no touch: a screen reader, a keyboard or a mouse wheel. */
  recordInteraction: () => void;
  /** Spread on the reader's root view to record every touch inside it. */
  interactionProps: ViewProps;
}

/** Haptics and wake locks are optional: a device that refuses one can still be read on. */
function ignoreRejection(): void {}

function useKeepAwakeWhileCounting(): void {
  const tag = useId();
  const isCounting = useAppSelector((state) => selectReadingStatus(state) === 'counting');

  useEffect(() => {
    if (!isCounting) return;
    activateKeepAwakeAsync(tag).catch(ignoreRejection);
    return () => void deactivateKeepAwake(tag).catch(ignoreRejection);
  }, [isCounting, tag]);
}

/** True when the prayer's goal or an armed rule became met between the two states. */
function hasMetGoal(previousState: RootState, state: RootState): boolean {
  const previousGoal = selectCurrentGoal(previousState);
  const goal = selectCurrentGoal(state);
  if (goal?.isMet && previousGoal?.id === goal.id && !previousGoal.isMet) return true;

  const armedRuleIds = selectRuleViews(previousState)
    .filter((view) => view.state === 'armed')
    .map((view) => view.rule.id);
  return selectRuleViews(state).some(
    (view) => view.state === 'met' && armedRuleIds.includes(view.rule.id),
  );
}

function useUnlockFeedback(): void {
  const store = useStore<RootState>();

  useEffect(() => {
    let previousState = store.getState();
    return store.subscribe(() => {
      const state = store.getState();
      if (hasMetGoal(previousState, state)) {
        notificationAsync(NotificationFeedbackType.Success).catch(ignoreRejection);
        AccessibilityInfo.announceForAccessibility(selectStatusLine(state)?.text ?? '');
      }
      previousState = state;
    });
  }, [store]);
}

function usePauseOnLeavingReaders(mode: ReaderMode): void {
  const navigation = useAppNavigation();
  const player = usePlayer();

  useEffect(
    () => () => {
      const { routes, index } = navigation.getState();
      if (routes[index]?.name !== OTHER_READER_ROUTE[mode]) player.pausePlayback();
    },
    [mode, navigation, player],
  );
}

/** Call it in a component that is mounted only while its reader is focused. */
export function useReadingSession(
  mode: ReaderMode,
  visibleAyahs: { key: AyahKey; wordCount: number }[],
): ReadingSession {
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const handleRef = useRef<ReadingHandle | null>(null);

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
  useKeepAwakeWhileCounting();
  useUnlockFeedback();
  usePauseOnLeavingReaders(mode);

  return useMemo(() => {
    const recordInteraction = () => handleRef.current?.recordInteraction();
    const observeTouch = () => {
      recordInteraction();
      return false;
    };
    return {
      recordInteraction,
      interactionProps: { onStartShouldSetResponderCapture: observeTouch },
    };
  }, []);
}
