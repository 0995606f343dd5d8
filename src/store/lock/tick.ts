// The one path by which the lock data changes: advance to the current instant, then apply an edit.
import { millisecondsInMinute } from 'date-fns/constants';

import { advanceLockData } from '../../lock/advance';
import { findNextBlock } from '../../lock/plan/nextBlock';
import type { ReadingSample } from '../../lock/reading/readingCredit';
import { hasZoneChanged } from '../../lock/schedule/zoneChange';
import type { LockContext, LockData } from '../../lock/types';
import type { Clock } from '../../services/clock';
import type { AppThunk, RootState } from '../createAppStore';
import { selectLockDataAt, selectLockSettings } from './lockSelectors';
import { applyTick } from './lockSlice';

interface TickInput {
  sample?: ReadingSample;
  editData?: (data: LockData, context: LockContext) => LockData;
}

/** The context at the instant of the last tick. */
export function getLockContext(state: RootState, clock: Clock): LockContext {
  return {
    ...selectLockSettings(state),
    nowMs: state.lock.nowMs,
    getUtcOffsetMinutes: (epochMs) => clock.getUtcOffsetMinutes(epochMs),
  };
}

/** Updates only the time while the lock data is loading or unreadable. */
export function runTick({ sample, editData }: TickInput = {}): AppThunk {
  return (dispatch, getState, { clock }) => {
    const nowMs = clock.getEpochMs();
    const state = getState();
    const previousData = selectLockDataAt(state, nowMs);
    if (!previousData) {
      dispatch(applyTick({ ...state.lock, nowMs, isRevision: false }));
      return;
    }

    const context = { ...getLockContext(state, clock), nowMs };
    const advanced = advanceLockData(previousData, context, sample);
    const editedData = editData?.(advanced.data, context) ?? advanced.data;
    const isEdited = editedData !== advanced.data;
    // An edit can add a rule that is already due.
    const data = isEdited ? advanceLockData(editedData, context).data : editedData;
    dispatch(
      applyTick({
        data,
        nowMs,
        hasTimeZoneChanged: hasZoneChanged(data, context),
        nextBlock: findNextBlock(data, context),
        isRevision: isEdited || advanced.hasScheduleChanged,
      }),
    );
  };
}

/** Ticks at the start of each minute, for a visible countdown. Returns a function that stops it. */
export function startMinuteTicks(): AppThunk<() => void> {
  return (dispatch, _getState, { clock, lifecycle }) => {
    let cancelTimer: (() => void) | undefined;

    function runMinuteTick(): void {
      cancelTimer?.();
      if (!lifecycle.isForeground()) return;
      dispatch(runTick());
      const delayMs = millisecondsInMinute - (clock.getEpochMs() % millisecondsInMinute);
      cancelTimer = clock.startTimer(runMinuteTick, delayMs);
    }

    const removeListener = lifecycle.addChangeListener(runMinuteTick);
    runMinuteTick();
    return () => {
      removeListener();
      cancelTimer?.();
    };
  };
}
