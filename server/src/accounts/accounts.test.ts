import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { runCommand } from '../../test/process';
import { startTestServer, type TestServer } from '../../test/server';
import { newAccount, newShop, PASSWORD, sender } from '../../test/shop';
import { clientOf, countAttempt } from './attempts';
import { sweepExpired } from './sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const later = (ms: number) => vi.setSystemTime(Date.now() + ms);
const statusOf = async (token: string) => (await sender(server.url, token)('GET', '/me')).status;

async function signIn(email: string, password = PASSWORD, from = '192.0.2.1') {
  const response = await fetch(`${server.url}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
    body: JSON.stringify({ email, password }),
  });
  return { status: response.status, ...(await response.json()) };
}

describe('signing in', () => {
  test('ignores case and spaces in the email, and stores no secret in clear', async () => {
    const { email } = await newAccount(server.url, 'Owner');
    const { token } = await signIn(` ${email.toUpperCase()} `);
    expect(await statusOf(token)).toBe(200);
    const again = { email: email.toUpperCase(), password: PASSWORD, name: 'Other' };
    expect((await sender(server.url)('POST', '/auth/sign-up', again)).body.code).toBe(
      'email_taken',
    );
    const stored = JSON.stringify(
      await server.db
        .selectFrom('users')
        .innerJoin('sessions', 'userId', 'id')
        .selectAll()
        .execute(),
    );
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(PASSWORD);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { email } = await newAccount(server.url, 'Owner');
    const wrong = await signIn(email, 'wrong');
    expect(wrong).toMatchObject({ status: 401, code: 'wrong_credentials' });
    expect(await signIn('unknown@example.com')).toEqual(wrong);
  });

  test('holds back the address that guesses, and not the owner elsewhere', async () => {
    const { email, token } = await newAccount(server.url, 'Owner');
    expect((await signIn(email)).status).toBe(200);
    const guesses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'wrong')));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await signIn(email)).toMatchObject({
      status: 429,
      retryAfterSeconds: expect.any(Number),
    });
    expect((await signIn(email, PASSWORD, '192.0.2.2')).status).toBe(200);
    expect(await statusOf(token)).toBe(200);
    later(15 * MINUTE);
    expect((await signIn(email)).status).toBe(200);
  });

  test('lasts 30 days from the last use', async () => {
    const { token } = await newAccount(server.url, 'Owner');
    for (const [days, status] of [
      [29, 200],
      [29, 200],
      [31, 401],
    ]) {
      later(days * DAY);
      expect(await statusOf(token)).toBe(status);
    }
  });

  test('ends here, or everywhere', async () => {
    const account = await newAccount(server.url, 'Owner');
    const [second, third] = await Promise.all([signIn(account.email), signIn(account.email)]);
    await account.call('POST', '/auth/sign-out');
    expect([await statusOf(account.token), await statusOf(second.token)]).toEqual([401, 200]);
    await sender(server.url, second.token)('POST', '/auth/sign-out', { everywhere: true });
    expect([await statusOf(second.token), await statusOf(third.token)]).toEqual([401, 401]);
  });
});

test('a new password needs the old one, and ends the other sign-ins', async () => {
  const account = await newAccount(server.url, 'Owner');
  const other = await signIn(account.email);
  const change = (currentPassword: string) =>
    account.send('POST', '/auth/change-password', {
      currentPassword,
      newPassword: 'ｎｅｗ-password',
    });
  expect((await change('wrong')).body.fields).toHaveProperty('currentPassword');
  expect((await change(PASSWORD)).status).toBe(204);
  expect([await statusOf(account.token), await statusOf(other.token)]).toEqual([200, 401]);
  expect((await signIn(account.email)).status).toBe(401);
  expect((await signIn(account.email, 'new-password')).status).toBe(200);
});

describe('limits', () => {
  test('survive the sweep until their window ends', async () => {
    const attempt = () => countAttempt(server.db, 'swept', { most: 1, windowMs: MINUTE });
    await attempt();
    await sweepExpired(server.db);
    await expect(attempt()).rejects.toMatchObject({ code: 'too_many' });
    later(2 * MINUTE);
    await sweepExpired(server.db);
    const left = await server.db.selectFrom('attempts').select('bucket').execute();
    expect(left).not.toContainEqual({ bucket: 'swept' });
  });

  test.each([
    ['::ffff:192.0.2.1', '192.0.2.1'],
    ['192.0.2.1:5000', '192.0.2.1'],
    ['2001:db8::1', '2001:db8:0:0'],
    ['2001:DB8:0:7:a:b:c:d', '2001:db8:0:7'],
  ])('count %s as %s', (ip, client) => expect(clientOf({ ip })).toBe(client));
});

describe('the operator', () => {
  test('expires and activates a plan while the server runs', async () => {
    const shop = await newShop(server.url);
    const plan = (verb: string, owner: string) =>
      runCommand(server.env, 'plan', verb, '--owner', owner);
    const write = () => shop.send('POST', '/services', { name: 'Wash', priceFen: 3000 });
    expect((await plan('expire', shop.email.toUpperCase())).code).toBe(0);
    expect((await write()).status).toBe(402);
    expect((await plan('activate', shop.email)).code).toBe(0);
    later(20 * DAY);
    expect((await write()).status).toBe(200);
    vi.useRealTimers();
    const washer = await shop.hire([]);
    expect(await plan('expire', washer.email)).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('owns no shop'),
    });
  });

  test('prints a reset code where no email can be sent', async () => {
    const { email, send } = await newAccount(server.url, 'Owner');
    expect((await send('POST', '/auth/request-reset', { email })).body.code).toBe(
      'no_email_service',
    );
    const { stdout } = await runCommand(server.env, 'reset-password', '--email', email);
    await send('POST', '/auth/confirm-reset', { email, code: stdout, password: 'new-password' });
    expect((await signIn(email, 'new-password')).status).toBe(200);
  });
});
