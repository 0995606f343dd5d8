// The list of blocked apps that a pick would produce, and the limits on it.
import { nanoid } from '@reduxjs/toolkit';

import type { Translator } from '../../i18n/translator';
import { FREE_APP_LIMIT, getTokenKind } from '../../lock/apps';
import type { BlockedApp } from '../../lock/types';
import type { PickedApp, Shield } from '../../services/shield';

export interface AppPick {
  apps: PickedApp[];
  /** Whether `apps` extends the list or becomes the list. */
  mode: 'add' | 'replace';
}

export type PremiumReason = 'appLimit' | 'wholeCategory';

/** The part of a pick that a free user can block: any `maxCount` of `candidates`. */
export interface FreeChoice {
  candidates: PickedApp[];
  maxCount: number;
}

export function isCategory({ token }: PickedApp): boolean {
  return getTokenKind(token) === 'category';
}

export function includesApp(apps: PickedApp[], { token }: PickedApp): boolean {
  return apps.some((app) => app.token === token);
}

/** Negative above the free limit, which a single category exceeds. */
export function getFreeSlotCount(apps: PickedApp[]): number {
  return apps.some(isCategory) ? -1 : FREE_APP_LIMIT - apps.length;
}

/** The list after `pick`. An app that is already in `storedApps` keeps its id, and so its rules. */
export function mergePick(
  storedApps: BlockedApp[],
  pick: AppPick,
  addedAtMs: number,
): BlockedApp[] {
  const apps = storedApps.filter((app) => pick.mode === 'add' || includesApp(pick.apps, app));
  for (const app of pick.apps) {
    if (includesApp(apps, app)) continue;
    apps.push({ id: nanoid(), token: app.token, label: app.label, addedAtMs });
  }
  return apps;
}

/** Null if a free user may replace `storedApps` with `apps`. Only additions are limited. */
export function findPremiumReason(
  storedApps: BlockedApp[],
  apps: BlockedApp[],
): PremiumReason | null {
  const newApps = apps.filter((app) => !includesApp(storedApps, app));
  if (newApps.some(isCategory)) return 'wholeCategory';
  return newApps.length > 0 && getFreeSlotCount(apps) < 0 ? 'appLimit' : null;
}

/** Null if no part of `pick` fits the free limit. */
export function getFreeChoice(storedApps: BlockedApp[], pick: AppPick): FreeChoice | null {
  const keptApps = pick.mode === 'add' ? storedApps : [];
  const candidates = pick.apps.filter((app) => !isCategory(app) && !includesApp(keptApps, app));
  const maxCount = Math.min(getFreeSlotCount(keptApps), candidates.length);
  return maxCount > 0 ? { candidates, maxCount } : null;
}

/** Empty on a system with no limit. */
export function describeSystemLimit(t: Translator['t'], { maxTokensPerKind }: Shield): string {
  return maxTokensPerKind === null ? '' : t('setup.apps.tooMany', { limit: maxTokensPerKind });
}
