import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { forThisTest } from '../test/backups';
import { createTestDatabase } from '../test/database';
import { tradeForADay } from '../test/full-shop';
import { car, plate, sendPhoto } from '../test/photos';
import { runCommand, spawnServer } from '../test/process';
import { newShop } from '../test/shop';

const NODE_OPTIONS = `--import ${new URL('../test/loopback-only.mjs', import.meta.url).href}`;

/** Stands where WeChat's address would be, and counts the calls. */
async function listener() {
  const host = '127.0.0.1';
  let calls = 0;
  const server = createServer((socket) => (calls++, socket.destroy()));
  await once(server.listen(0, host), 'listening');
  onTestFinished(() => void server.close());
  return { url: `http://${host}:${(server.address() as AddressInfo).port}`, calls: () => calls };
}

it("contacts nothing outside during a day's work with a photo", async () => {
  const wechat = await listener();
  const database = await forThisTest(createTestDatabase());
  const env = {
    ...database,
    NODE_OPTIONS,
    WECHAT_API_URL: wechat.url,
    WECHAT_OAUTH_URL: wechat.url,
  };
  const server = await spawnServer(env);
  onTestFinished(async () => void (await server.kill()));

  const shop = await newShop(server.url);
  await tradeForADay({ url: server.url, env }, shop);
  const photo = await car(plate('粤B·12345', 'blue')).jpeg().toBuffer();
  const { body } = await sendPhoto(server.url, shop.token, photo);
  expect(body.candidates[0]).toMatchObject({ plate: '粤B12345', known: true });
  const daily = await runCommand(env, 'daily');
  expect(daily.code).toBe(0);

  const printed = (await server.stop()).stderr + daily.stderr;
  expect(printed).toMatch(/\[watching\] carwash.*\[watching\] plate-reader/s);
  expect(printed).not.toContain('[outside]');
  expect(wechat.calls()).toBe(0);
});
