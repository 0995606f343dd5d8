// The interface to the device's position.
import type { Coordinates } from '../prayer/types';

export type LocatorResult =
  | { outcome: 'found'; coordinates: Coordinates }
  | { outcome: 'denied' }
  | { outcome: 'unavailable' };

export interface Locator {
  /** Requests permission if needed, then one low-accuracy position. */
  getPosition(): Promise<LocatorResult>;
}
