import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server';
import { newAccount, newShop } from '../../test/shop';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

const HOUR = 3_600_000;
const refused = (status: number, code: string) => ({ status, body: { code } });
const other = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function invited(permissions = ['redeem']) {
  const [shop, guest] = await Promise.all([newShop(server.url), newAccount(server.url, 'Washer')]);
  const email = ` ${guest.email.toUpperCase()} `;
  const invite = await shop.call('POST', '/invites', { email, permissions });
  const join = (code = invite.code) => guest.send('POST', '/shops/join', { code });
  return { shop, guest, invite, join };
}

describe('an invite', () => {
  test('carries its permissions, is read as typed, and works once', async () => {
    const { shop, guest, invite, join } = await invited(['redeem', 'scan', 'redeem']);
    expect((await shop.call('GET', '/invites')).items).toEqual([invite]);
    const wide = invite.code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit] + ' ');
    expect((await join(wide)).body).toMatchObject({
      shopId: shop.id,
      role: 'staff',
      permissions: ['scan', 'redeem'],
      active: true,
    });
    expect((await shop.call('GET', '/invites')).items).toEqual([]);
    await guest.call('POST', '/shops/leave');
    expect(await join()).toMatchObject(refused(409, 'bad_code'));
  });

  test('is no use to another account, whose tries do not spoil it', async () => {
    const { invite, join } = await invited();
    const stranger = await newAccount(server.url, 'Stranger');
    const statuses = [];
    for (let tries = 0; tries < 11; tries++) {
      statuses.push((await stranger.send('POST', '/shops/join', { code: invite.code })).status);
    }
    expect(statuses).toEqual([...Array(10).fill(409), 429]);
    expect((await join()).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 409],
  ])('after %i wrong codes at once answers %i', async (wrong, status) => {
    const { invite, join } = await invited();
    await Promise.all(Array.from({ length: wrong }, () => join(other(invite.code))));
    expect((await join()).status).toBe(status);
  });

  test('lasts 24 hours', async () => {
    const { invite, join } = await invited();
    expect(Math.round((Date.parse(invite.expiresAt) - Date.now()) / HOUR)).toBe(24);
    vi.setSystemTime(invite.expiresAt);
    expect(await join()).toMatchObject(refused(409, 'bad_code'));
    vi.setSystemTime(Date.parse(invite.expiresAt) - 1);
    expect((await join()).status).toBe(200);
  });

  test('ends when it is replaced or withdrawn', async () => {
    const { shop, guest, join } = await invited(['refund']);
    const second = await shop.call('POST', '/invites', { email: guest.email, permissions: [] });
    expect((await shop.call('GET', '/invites')).items).toEqual([second]);
    await shop.call('DELETE', `/invites/${second.id}`);
    expect((await join()).status).toBe(409);
    expect((await join(second.code)).status).toBe(409);
  });

  test('racing a new shop leaves the account in exactly one', async () => {
    const { guest, join } = await invited();
    const create = () => guest.send('POST', '/shops', { name: 'Own', city: 'Foshan' });
    const answers = await Promise.all([join(), create(), join(), create()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('staff', () => {
  test('changes apply on the next call, and are logged with before and after', async () => {
    const shop = await newShop(server.url);
    const washer = await shop.hire(['scan']);
    const edit = (body: object) => shop.call('PATCH', `/staff/${washer.staffId}`, body);
    expect((await washer.send('GET', '/customers')).status).toBe(403);
    await edit({ permissions: ['customers'] });
    await edit({ permissions: ['customers'], active: true });
    expect((await washer.send('GET', '/customers')).status).toBe(200);
    await edit({ active: false });
    expect((await washer.send('GET', '/customers')).status).toBe(403);
    expect(await washer.call('GET', '/me')).toMatchObject({ staff: { active: false }, shop: null });

    expect((await shop.call('GET', '/activity')).items).toMatchObject([
      { action: 'staff_disabled', subject: 'Washer', staffName: 'Owner' },
      {
        action: 'permissions_changed',
        before: { permissions: ['scan'] },
        after: { permissions: ['customers'] },
      },
      { action: 'staff_joined' },
      { action: 'invite_made', subject: washer.email },
    ]);
    const theirs = await shop.call('GET', `/activity?staffId=${washer.staffId}`);
    expect(theirs.items).toMatchObject([{ action: 'staff_joined', staffName: 'Washer' }]);
    await expect(server.db.deleteFrom('activity').execute()).rejects.toThrow();
  });

  test('the owner cannot be disabled, be reduced or leave', async () => {
    const shop = await newShop(server.url);
    const { staff } = await shop.call('GET', '/me');
    for (const answer of [
      await shop.send('PATCH', `/staff/${staff.id}`, { active: false }),
      await shop.send('PATCH', `/staff/${staff.id}`, { permissions: ['scan'] }),
      await shop.send('POST', '/shops/leave'),
    ]) {
      expect(answer).toMatchObject(refused(409, 'owner_fixed'));
    }
  });

  test('someone disabled can move on, and then cannot be enabled', async () => {
    const shop = await newShop(server.url);
    const washer = await shop.hire(['scan']);
    await shop.call('PATCH', `/staff/${washer.staffId}`, { active: false });
    await washer.call('POST', '/shops', { name: 'Own', city: 'Foshan' });
    const enabling = await shop.send('PATCH', `/staff/${washer.staffId}`, { active: true });
    expect(enabling).toMatchObject(refused(409, 'already_in_shop'));
    expect((await shop.call('GET', '/staff')).items).toMatchObject([
      { name: 'Washer', email: washer.email, active: false },
      { role: 'owner' },
    ]);
  });

  test('someone who left comes back only by invite, to the same record', async () => {
    const shop = await newShop(server.url);
    const washer = await shop.hire(['refund']);
    await washer.call('POST', '/shops/leave');
    expect(await washer.call('GET', '/me')).toMatchObject({ staff: null, shop: null });
    expect((await shop.send('PATCH', `/staff/${washer.staffId}`, { active: true })).status).toBe(
      404,
    );
    const { code } = await shop.call('POST', '/invites', { email: washer.email, permissions: [] });
    const back = await washer.call('POST', '/shops/join', { code });
    expect(back).toMatchObject({ id: washer.staffId, permissions: [], active: true });
  });

  test('after the trial, staff can be disabled and nothing more', async () => {
    const shop = await newShop(server.url);
    const washer = await shop.hire(['scan']);
    const edit = (body: object) => shop.send('PATCH', `/staff/${washer.staffId}`, body);
    vi.setSystemTime(Date.now() + 14 * 24 * HOUR);
    expect((await edit({ active: false, permissions: ['refund'] })).status).toBe(402);
    expect((await edit({ active: false })).status).toBe(200);
    expect((await edit({ active: true })).status).toBe(402);
  });

  test('an abandoned shop frees its people and ends its invites', async () => {
    const { shop, join } = await invited();
    const washer = await shop.hire(['scan']);
    await shop.call('POST', '/shops/abandon');
    expect(await shop.call('GET', '/me')).toMatchObject({ staff: null, shop: null });
    expect(await washer.call('GET', '/me')).toMatchObject({ staff: null, shop: null });
    expect(await join()).toMatchObject(refused(409, 'bad_code'));
  });
});
