import { test as base, expect } from '@playwright/test';
import { startServer, type Env, type TestServer } from './server';
import { newShop, type TestShop } from './shop';

export { expect };
export { inspect } from './inspect';
export { expectAccessible, openAs, screenshot } from './page';

/** For `test.use`: a phone set to Simplified Chinese. */
export const inChinese = { locale: 'zh-CN' };

/** The customers' page also sends its visitors through WeChat, here the stand-in, to learn who they are. */
const isOwn = ({ origin, protocol, hostname, pathname }: URL, server?: string) =>
  origin === server ||
  protocol === 'data:' ||
  (hostname === '127.0.0.1' && pathname === '/connect/oauth2/authorize');

export const test = base.extend<{ shop: TestShop }, { serverEnv: Env; server: TestServer }>({
  serverEnv: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverEnv }, provide) => {
      const server = await startServer(serverEnv);
      await provide(server);
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  shop: async ({ server }, provide) => provide(await newShop(server.url)),

  context: async ({ context, baseURL }, provide) => {
    const uncaught: string[] = [];
    context.on('weberror', (fault) => uncaught.push(fault.error().stack ?? String(fault.error())));
    const elsewhere: string[] = [];
    context.on('request', (request) => {
      if (!isOwn(new URL(request.url()), baseURL)) elsewhere.push(request.url());
    });
    await provide(context);
    expect(elsewhere, 'requests to another server').toEqual([]);
    expect(uncaught, 'errors thrown in the page').toEqual([]);
  },
});
