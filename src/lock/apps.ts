// The list of blocked apps and its free limit.
import { updateSummary } from './records';
import type { BlockedApp, LockData } from './types';

export const FREE_APP_LIMIT = 3;

/** Replaces the list. A rule loses each app that is no longer in it. */
export function replaceApps(data: LockData, apps: BlockedApp[]): LockData {
  const appIds = new Set(apps.map(({ id }) => id));
  const rules = data.rules.map((rule) => {
    const remainingIds = rule.appIds.filter((id) => appIds.has(id));
    return remainingIds.length === rule.appIds.length ? rule : { ...rule, appIds: remainingIds };
  });
  const areTokensVoided = data.summary.areTokensVoided && apps.length > 0;
  return updateSummary({ ...data, apps, rules }, { areTokensVoided });
}

/** Records that the apps must be picked again. Returns `data` itself if nothing changes. */
export function voidTokens(data: LockData): LockData {
  if (data.apps.length === 0 || data.summary.areTokensVoided) return data;
  return updateSummary(data, { areTokensVoided: true });
}

/**
 * Replaces each of `oldTokens` with the element of `newTokens` at the same index. Apps keep their
 * ids, and so their rules. Returns `data` itself if nothing changes.
 */
export function replaceTokens(data: LockData, oldTokens: string[], newTokens: string[]): LockData {
  const apps = data.apps.map((app) => {
    const token = newTokens[oldTokens.indexOf(app.token)] ?? app.token;
    return token === app.token ? app : { ...app, token };
  });
  return apps.every((app, index) => app === data.apps[index]) ? data : { ...data, apps };
}
