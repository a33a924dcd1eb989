import type { Page } from '@playwright/test';

import type { ErrorResponse } from '@/services/api-schema.gen';

import { API_URL } from './api';

const SERVER_FAILURE: ErrorResponse = { code: 'internal_error', message: 'internal error', fields: {}, requestId: '1' };

function createPathMatcher(paths: string[]) {
  return (url: URL) => url.origin === API_URL && paths.includes(url.pathname);
}

/** Leaves the requests to `paths` unanswered. Call it before `openApp`, because it also disables the request timeout. */
export async function holdRequests(page: Page, ...paths: string[]) {
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
  await page.route(createPathMatcher(paths), () => {});
}

/** Answers the requests to `paths` with status 500. */
export async function failRequests(page: Page, ...paths: string[]) {
  await page.route(createPathMatcher(paths), (route) => route.fulfill({ status: 500, json: SERVER_FAILURE }));
}

/** Passes the server's JSON response to `path` through `rewrite`. */
export async function rewriteResponse<Body>(page: Page, path: string, rewrite: (body: Body) => Body) {
  await page.route(createPathMatcher([path]), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: rewrite(await response.json()) });
  });
}
