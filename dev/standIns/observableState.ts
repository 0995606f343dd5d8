// A stand-in's state, which tests and the control panel read, change and subscribe to.

export interface ObservableState<State> {
  getSnapshot: () => State;
  updateFields: (fields: Partial<State>) => void;
  /** Returns a function that removes `listener`. */
  addChangeListener: (listener: () => void) => () => void;
}

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getSnapshot: () => state,
    updateFields(fields) {
      state = { ...state, ...fields };
      [...listeners].forEach((listener) => listener());
    },
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Calls `listener` whenever the value of `field` changes. Returns a function that removes it. */
export function addFieldListener<State, Field extends keyof State>(
  state: ObservableState<State>,
  field: Field,
  listener: (value: State[Field]) => void,
): () => void {
  let previousValue = state.getSnapshot()[field];
  return state.addChangeListener(() => {
    const value = state.getSnapshot()[field];
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
