import { matchApiPath } from './app';

/** Answers requests for `pathPattern` with `transformBody(body)` of the server's JSON response. */
export function rewriteResponse(page, pathPattern, transformBody) {
  return page.route(matchApiPath(pathPattern), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}
