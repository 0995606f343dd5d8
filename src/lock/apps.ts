// The list of blocked apps, which on iOS can also hold websites and categories.
import { updateSummary } from './records';
import type { BlockedApp, LockData } from './types';

export const FREE_APP_LIMIT = 3;

/** Swift's `TokenKind` writes these prefixes. An app's token has none. */
const PREFIXED_KINDS = ['website', 'category'] as const;
const TOKEN_KINDS = ['app', ...PREFIXED_KINDS] as const;

type TokenKind = (typeof TOKEN_KINDS)[number];

export function getTokenKind(token: string): TokenKind {
  return PREFIXED_KINDS.find((kind) => token.startsWith(`${kind}:`)) ?? 'app';
}

/** The kinds of which `apps` has more than `maxTokensPerKind`. Null means no limit. */
export function findKindsOverLimit(
  apps: BlockedApp[],
  maxTokensPerKind: number | null,
): TokenKind[] {
  if (maxTokensPerKind === null) return [];
  return TOKEN_KINDS.filter(
    (kind) => apps.filter(({ token }) => getTokenKind(token) === kind).length > maxTokensPerKind,
  );
}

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

/**
 * Returns the app `appId` to the position and the rules that it had in `previous`. Returns `data`
 * itself if an app was added since, because the result could then exceed a limit.
 */
export function restoreApp(data: LockData, previous: LockData, appId: string): LockData {
  const appIds = new Set([...data.apps.map(({ id }) => id), appId]);
  const apps = previous.apps.filter(({ id }) => appIds.has(id));
  if (apps.length < appIds.size) return data;

  const rules = data.rules.map((rule) => {
    const hadApp = previous.rules.find(({ id }) => id === rule.id)?.appIds.includes(appId);
    return hadApp ? { ...rule, appIds: [...new Set([...rule.appIds, appId])] } : rule;
  });
  const areTokensVoided = previous.summary.areTokensVoided || data.summary.areTokensVoided;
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
