import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApiClient, unwrapResponse } from './client';
import { ConnectionError, getProblemCode } from './errors';

const PROBLEM_TYPE = 'application/problem+json';
const UNAUTHENTICATED = JSON.stringify({ status: 401, title: '', code: 'unauthenticated' });

/** Requests the overview from a local server that gives one fixed reply. */
async function requestOverview(status, contentType, body) {
  const server = createServer((_request, response) => {
    response.writeHead(status, { 'Content-Type': contentType, Connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const refusedTokens = [];
  const api = createApiClient(
    { apiUrl: `http://127.0.0.1:${server.address().port}`, fetch },
    { getToken: () => 'token', onTokenRefused: (token) => refusedTokens.push(token) },
  );
  const error = await unwrapResponse(api.GET('/overview')).catch((cause) => cause);
  server.close();
  return { error, refusedTokens };
}

test('exposes the code of a problem reply', async () => {
  const { error } = await requestOverview(401, PROBLEM_TYPE, UNAUTHENTICATED);

  expect(getProblemCode(error)).toBe('unauthenticated');
});

test('reports a token that the server refused', async () => {
  const { refusedTokens } = await requestOverview(401, PROBLEM_TYPE, UNAUTHENTICATED);

  expect(refusedTokens).toEqual(['token']);
});

test('keeps the token when a proxy answers 401', async () => {
  const { refusedTokens } = await requestOverview(401, 'text/html', '<h1>Log in to Wi-Fi</h1>');

  expect(refusedTokens).toEqual([]);
});

test.each([200, 502])('treats an HTML page with status %i as no connection', async (status) => {
  const { error } = await requestOverview(status, 'text/html', '<h1>Gateway</h1>');

  expect(error).toBeInstanceOf(ConnectionError);
});
