// The only requests that the app may make.
import type { Request } from '@playwright/test';

import { PREVIEW_URL } from '../../../dev/server/serverConfig';

const ALLOWED_PATH_PATTERNS = [
  /^\/_expo\/static\//,
  /^\/assets\//,
  /^\/recitations\/[^/]+\/\d{3}\.mp3$/,
];

/** True for the page itself, and for a GET of an asset or audio file that carries no query. */
export function isAllowedRequest(
  request: Pick<Request, 'url' | 'method' | 'isNavigationRequest'>,
): boolean {
  const { origin, protocol, pathname, search } = new URL(request.url());
  if (origin !== PREVIEW_URL || request.method() !== 'GET') return false;
  // A blob is a stored piece, which never leaves the browser.
  if (request.isNavigationRequest() || protocol === 'blob:') return true;
  return search === '' && ALLOWED_PATH_PATTERNS.some((pattern) => pattern.test(pathname));
}
