// A foreground state that the simulated phone or a test controls.
import type { Lifecycle } from '../../src/services/lifecycle';
import { addFieldListener, createObservableState } from './observableState';

export interface SimulatedLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const state = createObservableState({ isForeground: true });

  return {
    isForeground: () => state.getSnapshot().isForeground,
    addChangeListener: (listener) => addFieldListener(state, 'isForeground', listener),
    setForeground: (isForeground) => state.updateFields({ isForeground }),
  };
}
