import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/server';

const server = await startTestServer();
afterAll(server.close);

it.each([
  ['/openapi.json', 'gzip, deflate, br', 'gzip'],
  ['/openapi.json', 'identity', null],
  ['/openapi.json', 'gzip;q=0', null],
  ['/health', 'gzip', null],
])('answers %s, asked for as "%s", with the encoding %s', async (route, accepted, encoding) => {
  const headers = { 'accept-encoding': accepted };
  const answer = await fetch(`${server.url}/api${route}`, { headers });
  expect(answer.headers.get('content-encoding')).toBe(encoding);
  expect(await answer.json()).toHaveProperty(route === '/health' ? 'ok' : 'paths');
});
