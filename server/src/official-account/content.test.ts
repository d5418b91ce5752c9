import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { forThisTest } from '../../test/backups';
import { createTestDatabase } from '../../test/database';
import { runCommand } from '../../test/process';
import { startTestServer } from '../../test/server';
import { newShop, sender } from '../../test/shop';
import { bindAccount } from '../../test/wechat';
import { startStandInWeChat } from '../demo/wechat';
import { startServer } from '../server';
import { readSettings } from '../settings';

const wechat = await startStandInWeChat();
const server = await startTestServer(wechat.env);
afterAll(() => server.close().finally(wechat.close));

const shop = await newShop(server.url);
const account = await bindAccount(wechat, shop);
const publish = async (menu: object[]) =>
  (await shop.send('PUT', '/official-account/menu', { menu })).body;
const buy = { kind: 'buy', name: '购买会员卡' };
const link = (name: string, url = 'https://example.com') => ({ kind: 'link', name, url });
const group = (buttons: object[]) => ({ kind: 'group', name: '更多', buttons });

describe('the menu', () => {
  it('is published to WeChat, kept when WeChat refuses, and can be emptied', async () => {
    const { menu } = await publish([buy, group([link('店'.repeat(20), ' example.com/a ')])]);
    expect(account.menu).toEqual([
      { type: 'view', name: buy.name, url: `${server.url}/api/public/shops/${shop.id}/buy` },
      {
        name: '更多',
        sub_button: [{ type: 'view', name: '店'.repeat(20), url: 'https://example.com/a' }],
      },
    ]);
    account.trouble = 48001;
    expect((await publish([buy])).code).toBe('oa_not_permitted');
    account.trouble = null;
    expect((await shop.call('GET', '/official-account')).menu).toEqual(menu);
    expect((await publish([])).menu).toEqual([]);
    expect(account.menu).toBeNull();
  });

  it.each([
    [[buy, buy, buy, buy], 'menu', 'too_many_items'],
    [[link('六个汉字太长')], 'menu.0.name', 'too_many_bytes'],
    [[group([link('店'.repeat(21))])], 'menu.0.buttons.0.name', 'too_many_bytes'],
    [[group(Array(6).fill(buy))], 'menu.0.buttons', 'too_many_items'],
    [[group([])], 'menu.0.buttons', 'too_few_items'],
    [[link('a', `example.com/${'a'.repeat(1010)}`)], 'menu.0.url', 'too_many_bytes'],
    [[link('a', 'javascript:alert(1)')], 'menu.0.url', 'bad_url'],
  ])('is refused before WeChat is asked, case %#', async (menu, field, code) => {
    account.calls.length = 0;
    expect((await publish(menu)).fields).toMatchObject({ [field]: { code } });
    expect(account.calls).toEqual([]);
  });
});

it('counts the welcome text in bytes', async () => {
  const save = (welcomeText: string) => shop.send('PATCH', '/official-account', { welcomeText });
  expect((await save('欢'.repeat(600))).status).toBe(200);
  expect((await save('😀'.repeat(451))).body.fields.welcomeText.code).toBe('too_many_bytes');
});

it('serves the banner small, upright and without its metadata, also from a backup', async () => {
  async function upload(bytes: Buffer) {
    const body = new FormData();
    body.append('photo', new Blob([new Uint8Array(bytes)]), 'banner.jpg');
    const sent = { method: 'PUT', body, headers: { authorization: `Bearer ${shop.token}` } };
    return (await fetch(`${server.url}/api/official-account/banner`, sent)).json();
  }
  const sideways = sharp({ create: { width: 1000, height: 3000, channels: 3, background: 'red' } });
  const { bannerPath } = await upload(
    await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const bytesAt = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());
  const jpeg = await bytesAt(server.url + bannerPath);
  const { headers } = await fetch(server.url + bannerPath);
  expect(headers.get('cache-control')).toBe('max-age=86400');
  const served = await sharp(jpeg).metadata();
  expect(served).toMatchObject({ format: 'jpeg', width: 1080, height: 360 });
  expect(served.exif).toBeUndefined();

  const file = path.join(tmpdir(), `carwash-test-${shop.id}.backup`);
  onTestFinished(() => rm(file, { force: true }));
  const env = { ...(await forThisTest(createTestDatabase())), ...wechat.env };
  await runCommand(server.env, 'backup', file);
  expect(await runCommand(env, 'restore', file)).toMatchObject({ code: 0 });
  const restored = await startServer(readSettings(env));
  onTestFinished(restored.close);
  expect(await bytesAt(restored.url + bannerPath)).toEqual(jpeg);
  const { status } = await sender(restored.url, shop.token)('PUT', '/official-account/menu', {
    menu: [],
  });
  expect(status, 'the secrets open again').toBe(200);

  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  expect((await upload(Buffer.from(drawing))).fields.photo.code).toBe('bad_picture');
  await shop.call('DELETE', '/official-account/banner');
  expect((await fetch(server.url + bannerPath)).status).toBe(404);
  expect((await shop.call('GET', '/activity?limit=2')).items).toMatchObject([
    { action: 'banner_removed' },
    { action: 'banner_changed' },
  ]);
}, 120_000);
