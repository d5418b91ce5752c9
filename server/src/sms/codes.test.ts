import { afterAll, beforeAll, expect, test } from 'vitest';
import { runCommand } from '../../test/process';
import { startTestServer, type TestServer } from '../../test/server';
import { newShop, type TestShop } from '../../test/shop';
import { makeCode } from './codes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function enter(shop: TestShop, code: string) {
  const { body } = await shop.send('POST', '/messaging/topup', { code });
  return body.code ?? body.smsBalanceFen;
}

test('a printed code credits once, however it is typed, and is not stored', async () => {
  const { stdout } = await runCommand(server.env, 'sms-code', '--fen', '500');
  const code = stdout.trim().split('\n').at(-1)!;
  const shop = await newShop(server.url);
  expect(
    await enter(shop, ` ${code.toLowerCase().replace('-', '－').replaceAll('-', ' ')}\n`),
  ).toBe(500);
  expect(await enter(shop, code)).toBe('bad_code');
  const stored = JSON.stringify(await server.db.selectFrom('smsCodes').selectAll().execute());
  expect(stored.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('one code entered by two shops at once credits one', async () => {
  const shops = [await newShop(server.url), await newShop(server.url)];
  const { code } = await makeCode(server.db, 100);
  const answers = await Promise.all(shops.map((shop) => enter(shop, code)));
  expect(answers.sort()).toEqual([100, 'bad_code']);
});

test('wrong guesses are limited, and right codes are not', async () => {
  const shop = await newShop(server.url);
  const fresh = async () => (await makeCode(server.db, 1)).code;
  for (let fen = 1; fen <= 12; fen++) expect(await enter(shop, await fresh())).toBe(fen);
  for (let guess = 0; guess < 10; guess++) expect(await enter(shop, 'WRONG')).toBe('bad_code');
  expect(await enter(shop, await fresh())).toBe('too_many');
});

test('the operator lists and voids unused codes', async () => {
  const { id, code } = await makeCode(server.db, 12_345);
  const listed = await runCommand(server.env, 'sms-code', 'list');
  expect(listed.stdout).toMatch(new RegExp(`${id} .*¥123.45`));
  expect((await runCommand(server.env, 'sms-code', 'void', id)).code).toBe(0);
  expect(await enter(await newShop(server.url), code)).toBe('bad_code');
});

test('an amount that is not whole fen is refused in one line', async () => {
  const { code, stderr } = await runCommand(server.env, 'sms-code', '--fen', '1.5');
  expect(code).toBe(1);
  expect(stderr).toMatch(/^.*--fen needs a whole number.*\n$/);
});
