// Counts reading time and ayahs while the feed or the Mushaf is open.
import { nanoid } from '@reduxjs/toolkit';

import { addDwellTime, NO_DWELL, showAyahs, type VisibleAyah } from '../../lock/reading/ayahDwell';
import {
  addInteraction,
  createCounter,
  getCounterStatus,
  type ReadingCounter,
  sampleCounter,
} from '../../lock/reading/readingTime';
import type { ReadingMode } from '../../lock/types';
import type { AyahKey } from '../../quran/ayah';
import type { AppThunk } from '../createAppStore';
import { type ReadingStatus, selectReadingStatus, setReader } from '../lock/lockSlice';
import { runTick } from '../lock/tick';
import { extendRun } from './readingPositionSlice';

const SAMPLE_INTERVAL_MS = 1000;

interface ReadingOptions {
  mode: ReadingMode;
  /** The total audio played, across files and ignoring seeks, or null if there is no player. */
  getAudioPositionMs: () => number | null;
}

export interface ReadingHandle {
  /** Call on each touch and each screen-reader action. */
  recordInteraction: () => void;
  /** A finger that stays on the page is a continuous interaction. */
  setFingerDown: (isFingerDown: boolean) => void;
  /** Call with the ayahs on screen, in reading order, whenever they change. */
  setVisibleAyahs: (ayahs: VisibleAyah[]) => void;
  /** Call once 80% of an ayah has been heard. */
  recordAyahHeard: (key: AyahKey) => void;
  stopReading: () => void;
}

/** Supersedes any earlier reader. Counting pauses while the app is in the background. */
export function startReading({
  mode,
  getAudioPositionMs,
}: ReadingOptions): AppThunk<ReadingHandle> {
  return (dispatch, getState, { clock, lifecycle }) => {
    const readerId = nanoid();
    /** An ayah that stays on screen is reported repeatedly, but extends the run once. */
    const readKeys = new Set<AyahKey>();
    /** Null in the background and after `stopReading`. */
    let counter: ReadingCounter | null = null;
    let dwell = NO_DWELL;
    let isFingerDown = false;
    let cancelTimer: (() => void) | undefined;

    const getMonotonicMs = () => Math.floor(clock.getMonotonicMs());
    const isCurrentReader = () => getState().lock.readerId === readerId;

    function setStatus(readingStatus: ReadingStatus): void {
      if (isCurrentReader() && readingStatus !== selectReadingStatus(getState())) {
        dispatch(setReader({ readerId, readingStatus }));
      }
    }

    function takeSample(heardKeys: AyahKey[] = []): void {
      if (!counter || !isCurrentReader()) return;
      const monotonicMs = getMonotonicMs();
      if (isFingerDown) counter = addInteraction(counter, monotonicMs);
      const time = sampleCounter(counter, monotonicMs, getAudioPositionMs());
      const ayahs = addDwellTime(dwell, time.readMs);
      counter = time.counter;
      dwell = ayahs.dwell;
      setStatus(getCounterStatus(counter, monotonicMs));

      const ayahKeys = [...heardKeys, ...ayahs.readKeys];
      if (time.readMs === 0 && ayahKeys.length === 0) return;
      dispatch(runTick({ sample: { readerId, mode, readMs: time.readMs, ayahKeys } }));
      for (const key of ayahKeys) {
        if (!readKeys.has(key)) dispatch(extendRun());
        readKeys.add(key);
      }
    }

    /** Keeps polling when idle, because audio can resume without a touch, as after buffering. */
    function scheduleSample(): void {
      cancelTimer = clock.startTimer(() => {
        scheduleSample();
        takeSample();
      }, SAMPLE_INTERVAL_MS);
    }

    function resumeCounting(): void {
      if (counter) return;
      counter = createCounter(getMonotonicMs(), getAudioPositionMs());
      scheduleSample();
      setStatus('counting');
    }

    function pauseCounting(): void {
      takeSample();
      counter = null;
      isFingerDown = false;
      cancelTimer?.();
      setStatus('stopped');
    }

    dispatch(setReader({ readerId, readingStatus: 'stopped' }));
    if (lifecycle.isForeground()) resumeCounting();
    const removeListener = lifecycle.addChangeListener((isForeground) =>
      isForeground ? resumeCounting() : pauseCounting(),
    );

    return {
      recordInteraction() {
        if (!counter) return;
        counter = addInteraction(counter, getMonotonicMs());
        setStatus('counting');
      },
      setFingerDown(nextIsFingerDown) {
        isFingerDown = nextIsFingerDown;
      },
      setVisibleAyahs(ayahs) {
        // The time since the last sample belongs to the ayahs that were on screen until now.
        takeSample();
        dwell = showAyahs(dwell, ayahs);
      },
      recordAyahHeard: (key) => takeSample([key]),
      stopReading() {
        removeListener();
        pauseCounting();
      },
    };
  };
}
