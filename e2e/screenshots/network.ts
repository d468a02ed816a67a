/** Puts the API in the states that loading, error and offline screens show. */
import type { Page, Route } from '@playwright/test';

import { API_PORT } from '../support/environment';

/** Returns the API to normal. */
type Restore = () => Promise<void>;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function interceptRequests(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => Promise<void>,
): Promise<Restore> {
  const isMatch = (url: URL): boolean => url.port === API_PORT && pathPattern.test(url.pathname);
  await page.route(isMatch, handleRoute);
  return () => page.unroute(isMatch, handleRoute);
}

/** Leaves requests unanswered. */
export function holdRequests(page: Page, pathPattern: RegExp): Promise<Restore> {
  // Playwright sends the held requests on when their route is removed.
  return interceptRequests(page, pathPattern, () => Promise.resolve());
}

export function failRequests(page: Page, pathPattern: RegExp): Promise<Restore> {
  const json = { code: 'internal_error', message: 'Failure injected by failRequests' };
  return interceptRequests(page, pathPattern, (route) =>
    route.fulfill({ status: 500, headers: CORS_HEADERS, json }),
  );
}

/** Answers with `json`, for content that the seeded data does not have, such as an empty list. */
export function answerRequests(page: Page, pathPattern: RegExp, json: unknown): Promise<Restore> {
  return interceptRequests(page, pathPattern, (route) =>
    route.fulfill({ headers: CORS_HEADERS, json }),
  );
}

function reportConnection(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    const connection: EventTarget = Reflect.get(navigator, 'connection');
    connection.dispatchEvent(new Event('change'));
  }, isOnline);
}

/** Unlike Playwright's `setOffline`, this keeps the illustrations, which a phone has on disk. */
export async function goOffline(page: Page): Promise<Restore> {
  const restoreRequests = await interceptRequests(page, /./, (route) => route.abort());
  await reportConnection(page, false);
  return async () => {
    await restoreRequests();
    await reportConnection(page, true);
  };
}

/** Passes the server's answers through `editBody`. */
export function editResponses<Body>(
  page: Page,
  pathPattern: RegExp,
  editBody: (body: Body) => Body,
): Promise<Restore> {
  return interceptRequests(page, pathPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}
