// The events that the operating system sends to React Native: app state, links and Back.
import { AppState, BackHandler, Linking } from 'react-native';

function createEventSource(module) {
  const listeners = new Set<(event?: unknown) => unknown>();
  jest.spyOn(module, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

export const appStateListeners = createEventSource(AppState);
const linkListeners = createEventSource(Linking);
const backListeners = createEventSource(BackHandler);

export function emitAppState(state: 'active' | 'inactive' | 'background'): void {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

export function emitLink(url: string): void {
  linkListeners.forEach((listener) => listener({ url }));
}

/** Calls the newest listener first. Returns false when none handles it and Android would exit. */
export function emitBackPress(): boolean {
  return [...backListeners].reverse().some((listener) => listener());
}
