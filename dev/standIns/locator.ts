// A position source whose outcome is set by a switch.
import type { Coordinates } from '../../src/prayer/types';
import type { Locator, LocatorResult } from '../../src/services/locator';
import { createObservableState, type ObservableState } from './observableState';

interface LocatorState {
  /** The result of the next request. */
  outcome: LocatorResult['outcome'];
  /** Reported when the outcome is `found`. */
  coordinates: Coordinates;
}

export interface SimulatedLocator extends Locator {
  state: ObservableState<LocatorState>;
}

export const LONDON_COORDINATES: Coordinates = { lat: 51.5085, lng: -0.1257 };

export const INITIAL_LOCATOR_STATE: LocatorState = {
  outcome: 'found',
  coordinates: LONDON_COORDINATES,
};

export function createSimulatedLocator(): SimulatedLocator {
  const state = createObservableState(INITIAL_LOCATOR_STATE);

  return {
    state,
    async getPosition() {
      const { outcome, coordinates } = state.getSnapshot();
      return outcome === 'found' ? { outcome, coordinates } : { outcome };
    },
  };
}
