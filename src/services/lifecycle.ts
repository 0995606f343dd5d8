// Whether the app is in the foreground.
import { AppState } from 'react-native';

export interface Lifecycle {
  isForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: (isForeground: boolean) => void): () => void;
}

/** iOS reports `inactive` under Control Centre and system dialogs, where the app stays visible. */
export const systemLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
