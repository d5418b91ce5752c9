import { afterAll, describe, expect, it, vi } from 'vitest';
import { digestOfTables } from '../../test/digest';
import { goodRequests, type Request } from '../../test/good-requests';
import {
  BODY_TYPES,
  ODD_BODIES,
  ODD_TEXTS,
  ODD_VALUES,
  placesIn,
  withValue,
} from '../../test/odd-values';
import { operationsAt, send, type Operation } from '../../test/operations';
import { startTestServer } from '../../test/server';
import { auditEverything } from '../cli/audit';
import { newOpenId } from '../demo/wechat/account';
import { startStandInWeChat } from '../demo/wechat';
import { sign, writeXml } from '../official-account/envelope';

// With no background work, whatever changes in the database was changed by a request.
vi.mock('../worker', () => ({ repeat: () => ({ wake() {}, async stop() {} }) }));

// Every odd password is really hashed, but the good one only once.
vi.mock('../accounts/password-hash', async (original) => {
  const results = new Map<string, unknown>();
  const once = ([name, work]: [string, any]) => [
    name,
    (...args: string[]) => {
      const key = JSON.stringify([name, args]);
      return results.get(key) ?? results.set(key, work(...args)).get(key);
    },
  ];
  return Object.fromEntries(Object.entries(await original<object>()).map(once));
});

const wechat = await startStandInWeChat();
const server = await startTestServer({
  ...wechat.env,
  SMTP_URL: 'smtp://127.0.0.1:9',
  LOG_LEVEL: 'silent',
});
afterAll(() => server.close().finally(wechat.close));
const { shop, photo, goodRequest } = await goodRequests(server, wechat);
const everything = await digestOfTables(server.db);
const operations = await operationsAt(server.url);

type Change = (good: Request) => Request;
const at = (place: string[], values: unknown[]): Change[] =>
  values.map((value) => (good) => withValue(good, place, value));

const HEADER_TEXTS = ODD_TEXTS.filter((text) => /^[ -~]*$/.test(text)).concat('\xff%;=,q=x');
const ODD_FILES = [
  new Uint8Array(),
  photo.subarray(0, 300),
  new Uint8Array(11 * 1024 * 1024),
  [photo, photo],
];

function changesFor(
  { method, parameters, headers, type, schema }: Operation,
  good: Request,
): Change[] {
  const inFields = {
    'application/json': ODD_VALUES,
    'application/x-www-form-urlencoded': [...ODD_TEXTS, undefined, ['a', 'b']],
    'multipart/form-data': [...ODD_TEXTS, ...ODD_FILES],
  }[type];
  const fields =
    type === 'multipart/form-data' ? placesIn(schema, null) : placesIn(schema, good.body);
  const bodyTypes =
    good.body || good.raw ? BODY_TYPES : method === 'GET' ? [] : ['application/json'];
  return [
    ...parameters.flatMap((parameter: { in: string; name: string }) => {
      if (parameter.in === 'path') return at(['params', parameter.name], ODD_TEXTS);
      if (parameter.in === 'header') return at(['headers', parameter.name], HEADER_TEXTS);
      return at(['query', parameter.name], [...ODD_TEXTS, undefined, ['1', '2']]);
    }),
    ...headers.flatMap((name) => at(['headers', name], HEADER_TEXTS)),
    ...fields.flatMap((place) => at(['body', ...place], inFields!)),
    ...bodyTypes.flatMap((claimed) =>
      ODD_BODIES.map((raw): Change => (sent) => ({
        ...sent,
        raw,
        headers: { ...sent.headers, 'content-type': claimed },
      })),
    ),
  ];
}

const shown = ({ token, raw, ...parts }: Request) =>
  JSON.stringify({ ...parts, raw: raw?.slice(0, 60).toString() }, (_, value) =>
    value?.type === 'Buffer' || value instanceof Uint8Array
      ? 'file'
      : typeof value === 'string'
        ? value.slice(0, 60)
        : value,
  ).slice(0, 500);

it('documents every route', () => {
  const served = server.routes.map(({ method, path }) => `${method} ${path}`);
  expect(operations.map(({ name }) => name).sort()).toEqual(served.sort());
});

// Reads come last, so that they meet whatever odd values the writes have stored.
const inOrder = [false, true].flatMap((reads) =>
  operations.filter(({ method }) => (method === 'GET') === reads),
);

it.each(inOrder.map((operation) => [operation.name, operation] as const))(
  '%s gives no 5xx, and writes nothing that it refuses',
  async (name, operation) => {
    const faults: string[] = [];
    let good = await goodRequest(name);
    let before = await everything();
    for (const change of changesFor(operation, good)) {
      const odd = change(good);
      const { status } = await send(operation, odd);
      if (status === 429) faults.push(`${shown(odd)} was not looked at`);
      if (status >= 500) faults.push(`${status} for ${shown(odd)}`);
      const isRefused = status >= 400;
      const isSpent =
        !isRefused && (['POST', 'DELETE'].includes(operation.method) || status === 303);
      if (isSpent) good = await goodRequest(name);
      // Rate limits would otherwise answer before the route does.
      await server.db.deleteFrom('attempts').execute();
      const after = await everything();
      if (isRefused && after !== before) faults.push(`${status} but wrote, for ${shown(odd)}`);
      before = after;
    }
    expect(faults).toEqual([]);
    // So each refusal above was for its odd value, and not for something else in the request.
    const { status, text } = await send(operation, good);
    expect(status, text).toBeLessThan(400);
  },
);

describe("under the account's own signature", () => {
  const { account } = shop;
  const report = { MsgID: '1', TotalCount: '2', FilterCount: '2', SentCount: '2' };
  const events = [
    { Event: 'subscribe', EventKey: 'qrscene_link-1' },
    { Event: 'unsubscribe' },
    { Event: 'TEMPLATESENDJOBFINISH', MsgID: '1', Status: 'failed:user block' },
    { Event: 'MASSSENDJOBFINISH', Status: 'send success', ...report },
  ];

  it.each(events)('takes odd values in $Event', async (event) => {
    for (const element of ['FromUserName', 'CreateTime', ...Object.keys(event)]) {
      for (const text of ODD_TEXTS) {
        const { status } = await account.push({
          FromUserName: newOpenId(),
          ...event,
          [element]: text,
        });
        expect(status, `${element} ${JSON.stringify(text.slice(0, 60))}`).toBe(200);
      }
    }
  });

  it('takes an odd follower who scans a link code', async () => {
    const { id } = (await shop.call('GET', '/customers')).items[0];
    for (const text of ODD_TEXTS) {
      const { url } = await shop.call('POST', `/customers/${id}/link-code`);
      expect((await account.scan(text, url)).status, JSON.stringify(text.slice(0, 60))).toBe(200);
    }
  });

  it('refuses what is signed but does not decrypt', async () => {
    const callback = operations.find(({ name }) => name === 'POST /public/shops/:shopId/wechat')!;
    for (const Encrypt of ODD_TEXTS) {
      const query = {
        timestamp: '1',
        nonce: '2',
        msg_signature: sign(account.callbackToken, '1', '2', Encrypt),
      };
      const request = { params: { shopId: shop.id }, query, raw: writeXml({ Encrypt }) };
      expect((await send(callback, request)).status).toBe(403);
    }
  });
});

it('leaves the books balanced', async () => {
  expect(await auditEverything(server.db)).toEqual([]);
});
