// Every route of the app, for the checks and benchmarks that visit all screens.
import type { RouteParams } from '../../../src/navigation/routes';

export interface ScreenEntry {
  path: string;
  /** The screen whose control opens this one. */
  parent: keyof RouteParams;
  /** The test id of that control. */
  openerTestId: string;
  /** A prefix of the test id of content that loads asynchronously. */
  contentTestIdPrefix?: string;
}

export const SCREENS: Record<keyof RouteParams, ScreenEntry> = {
  Reels: {
    path: '/reels',
    parent: 'Home',
    openerTestId: 'tab-Reels',
    contentTestIdPrefix: 'word-',
  },
  Mushaf: {
    path: '/mushaf',
    parent: 'Home',
    openerTestId: 'tab-Mushaf',
    contentTestIdPrefix: 'word-',
  },
  Rules: { path: '/rules', parent: 'Home', openerTestId: 'tab-Rules' },
  Settings: { path: '/settings', parent: 'Home', openerTestId: 'tab-Settings' },
  Home: { path: '/', parent: 'Settings', openerTestId: 'tab-Home' },
  Azkar: { path: '/azkar', parent: 'Home', openerTestId: 'open-Azkar' },
  Progress: {
    path: '/progress',
    parent: 'Home',
    openerTestId: 'open-Progress',
    contentTestIdPrefix: 'day-',
  },
  RuleEditor: { path: '/rules/edit', parent: 'Rules', openerTestId: 'new-rule' },
  Paywall: { path: '/premium', parent: 'Settings', openerTestId: 'open-Paywall' },
  BlockedApps: { path: '/settings/apps', parent: 'Settings', openerTestId: 'open-BlockedApps' },
  Prayers: { path: '/settings/prayers', parent: 'Settings', openerTestId: 'open-Prayers' },
  Location: { path: '/settings/location', parent: 'Settings', openerTestId: 'open-Location' },
  Intention: { path: '/settings/intention', parent: 'Settings', openerTestId: 'open-Intention' },
  About: {
    path: '/about',
    parent: 'Settings',
    openerTestId: 'open-About',
    contentTestIdPrefix: 'credits-',
  },
};

export const ROUTE_NAMES = Object.keys(SCREENS) as (keyof RouteParams)[];

/** A CSS selector that matches once the screen and its content are rendered. */
export function getLoadedSelector(routeName: keyof RouteParams): string {
  const { contentTestIdPrefix } = SCREENS[routeName];
  const screenSelector = `[data-testid="screen-${routeName}"]:not([aria-hidden="true"] *)`;
  return contentTestIdPrefix
    ? `${screenSelector} [data-testid^="${contentTestIdPrefix}"]`
    : screenSelector;
}
