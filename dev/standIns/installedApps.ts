// The fictional apps on the simulated phone.
import type { IconName } from '../../src/components/ui/Icon';
import type { PickedApp } from '../../src/services/shield';

export const APP_CATEGORIES = ['Social', 'Entertainment'] as const;

export interface InstalledApp extends PickedApp {
  category: (typeof APP_CATEGORIES)[number];
  icon: IconName;
  color: string;
}

const APP_DETAILS: Omit<InstalledApp, 'token'>[] = [
  { label: 'Glimpse', category: 'Social', icon: 'camera', color: '#c13584' },
  { label: 'Chirp', category: 'Social', icon: 'chatbubble', color: '#1976d2' },
  { label: 'Loopy', category: 'Social', icon: 'infinite', color: '#6a3de8' },
  { label: 'Huddle', category: 'Social', icon: 'people', color: '#d8570c' },
  { label: 'Flixo', category: 'Entertainment', icon: 'film', color: '#c62828' },
  { label: 'Gem Rush', category: 'Entertainment', icon: 'diamond', color: '#2e7d32' },
  { label: 'Buzzwire', category: 'Entertainment', icon: 'newspaper', color: '#546e7a' },
  { label: 'Kickoff', category: 'Entertainment', icon: 'football', color: '#8d6e00' },
];

export const INSTALLED_APPS: InstalledApp[] = APP_DETAILS.map((details, index) => ({
  ...details,
  token: `token-${index}`,
}));

export function findInstalledApp(token: string): InstalledApp | undefined {
  return INSTALLED_APPS.find((app) => app.token === token);
}

/** Drops the fields that a real picker would not report. */
export function toPickedApp({ token, label }: InstalledApp): PickedApp {
  return { token, label };
}

export function getCategoryToken(category: InstalledApp['category']): string {
  return `category:${category}`;
}

/** The one of `blockedTokens` that blocks `app`: its own token, or else its category's. */
export function findBlockingToken(app: InstalledApp, blockedTokens: string[]): string | undefined {
  return [app.token, getCategoryToken(app.category)].find((token) => blockedTokens.includes(token));
}

/** Adds the apps of each category in `pickedApps`, as the iOS picker can. */
export function expandCategories(pickedApps: PickedApp[]): PickedApp[] {
  const tokens = pickedApps.map(({ token }) => token);
  const categoryApps = INSTALLED_APPS.filter(
    ({ token, category }) => !tokens.includes(token) && tokens.includes(getCategoryToken(category)),
  );
  return [...pickedApps, ...categoryApps.map(toPickedApp)];
}
