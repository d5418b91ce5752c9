import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server';
import { newAccount, sender } from '../../test/shop';

const mailboxes = new EventEmitter();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username }, _session, done) => done(null, { user: username }),
  async onData(stream, { envelope }, done) {
    const raw = await text(stream);
    const split = raw.indexOf('\r\n\r\n');
    const encoded = /encoding: base64/i.test(raw.slice(0, split));
    const body = encoded ? Buffer.from(raw.slice(split), 'base64').toString() : raw.slice(split);
    done();
    mailboxes.emit(envelope.rcptTo[0].address, { from: envelope.mailFrom.address, body });
  },
});

let server: TestServer;
beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address();
  server = await startTestServer({
    SMTP_URL: `smtp://shop%40example.com:secret@127.0.0.1:${port}`,
  });
});
afterAll(async () => {
  await server.close();
  await new Promise((closed) => smtp.close(closed));
});
afterEach(() => void vi.useRealTimers());

const ask = (email: string) => sender(server.url)('POST', '/auth/request-reset', { email });
const reset = (email: string, code: string) =>
  sender(server.url)('POST', '/auth/confirm-reset', { email, code, password: 'new-password' });

async function emailedCode(email: string): Promise<string> {
  const [[mail]] = await Promise.all([once(mailboxes, email), ask(email)]);
  expect(mail.from).toBe('shop@example.com');
  return /\w{5}(-\w{5}){3}/.exec(mail.body)![0];
}

test('an emailed code works once, however typed, and ends other sign-ins and codes', async () => {
  const { email, send } = await newAccount(server.url, 'Owner');
  const code = await emailedCode(email);
  const spare = await emailedCode(email);
  const typed = code.toLowerCase().replaceAll('-', ' ');
  const answers = await Promise.all([reset(email, typed), reset(email, typed)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { token } = answers.find(({ status }) => status === 200)!.body;
  expect((await sender(server.url, token)('GET', '/me')).body.user.email).toBe(email);
  expect((await send('GET', '/me')).status).toBe(401);
  expect((await reset(email, spare)).body.code).toBe('bad_code');
  expect((await send('POST', '/auth/sign-in', { email, password: 'new-password' })).status).toBe(
    200,
  );
});

test('a code opens only its own account, for 15 minutes', async () => {
  const [mine, theirs] = await Promise.all([
    newAccount(server.url, 'A'),
    newAccount(server.url, 'B'),
  ]);
  const code = await emailedCode(mine.email);
  expect((await reset(theirs.email, code)).body.code).toBe('bad_code');
  vi.setSystemTime(Date.now() + 15 * 60_000);
  expect((await reset(mine.email, code)).body.code).toBe('bad_code');
});

test('asking for an unknown email gives nothing away', async () => {
  expect(await ask('unknown@example.com')).toEqual({ status: 204, body: null });
  expect((await reset('unknown@example.com', 'ABCDE')).body.code).toBe('bad_code');
});
