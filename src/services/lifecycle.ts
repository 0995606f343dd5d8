// Whether the app is in the foreground.
import { AppState } from 'react-native';

export interface Lifecycle {
  isForeground(): boolean;
  /** Returns a function that removes `listener`. */
  addChangeListener(listener: (isForeground: boolean) => void): () => void;
}

export const systemLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === 'active',
  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
