import { test as base, expect } from '@playwright/test';
import { startServer, type Env, type TestServer } from './server';
import { newShop, type TestShop } from './shop';

export { expect };
export { expectAccessible, openAs, screenshot } from './page';

/** For `test.use`: a phone set to Simplified Chinese. */
export const inChinese = { locale: 'zh-CN' };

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

  context: async ({ context }, provide) => {
    const uncaught: string[] = [];
    context.on('weberror', (fault) => uncaught.push(fault.error().stack ?? String(fault.error())));
    await provide(context);
    expect(uncaught, 'errors thrown in the page').toEqual([]);
  },
});
