import { randomUUID } from 'node:crypto';
import { issueResetCode } from '../src/accounts/reset-codes';
import type { StandInWeChat } from '../src/demo/wechat';
import { newOpenId } from '../src/demo/wechat/account';
import { notifyOwner } from '../src/inbox/notify';
import { sign, wrap, writeXml } from '../src/official-account/envelope';
import { makeCode } from '../src/sms/codes';
import { reportUrl } from '../src/sms/reports';
import { matrix, stockInFull } from './access-matrix';
import { buyerAt } from './buyer';
import { car } from './photos';
import type { TestServer } from './server';
import { newAccount, newShop, PASSWORD, type TestShop } from './shop';
import { newStorefront } from './storefront';

export interface Request {
  token?: string;
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Fields, sent as the route takes them. */
  body?: Record<string, unknown>;
  /** Sent as it is, in place of `body`. */
  raw?: string | Uint8Array;
  headers?: Record<string, string>;
}

/** For each route, a request that succeeds: the access matrix's, unless it takes more than that. */
export async function goodRequests(
  { url, db, context }: Pick<TestServer, 'url' | 'db' | 'context'>,
  wechat: StandInWeChat,
  existing?: TestShop,
) {
  const shop = await newStorefront(wechat, url, existing);
  const { account } = shop;
  const washer = await shop.hire([]);
  const groupIds = [await shop.pair()];
  const photo = await car().resize(64).jpeg().toBuffer();
  const verifyFile = { name: 'name', text: 'text' };
  const link = { kind: 'link', name: 'Map', url: 'https://example.com' };
  const menu = [link, { kind: 'group', name: 'More', buttons: [link] }];
  const newEmail = () => `${randomUUID()}@example.com`;
  const restock = () => stockInFull(db, shop, washer.staffId);
  const params = { shopId: shop.id };

  async function atThePage(fields: object, buyer = buyerAt(url, shop.id, account)) {
    const { html } = await buyer.open();
    const proof = /name="proof" value="(\w+)"/.exec(html)?.[1];
    const headers = { cookie: [...buyer.cookies.values()].join('; ') };
    return { params, headers, body: { proof, ...fields } };
  }

  const special: Record<string, () => Request | Promise<Request>> = {
    'POST /auth/sign-up': () => ({ body: { email: newEmail(), password: PASSWORD, name: 'A' } }),
    'POST /auth/sign-in': () => ({ body: { email: shop.email, password: PASSWORD } }),
    'POST /auth/sign-out': async () => ({ token: (await newAccount(url, 'A')).token }),
    'POST /auth/request-reset': () => ({ body: { email: washer.email } }),
    'POST /auth/confirm-reset': async () => {
      const { email, call } = await newAccount(url, 'A');
      const code = await issueResetCode(db, (await call('GET', '/me')).user.id);
      return { body: { email, code, password: PASSWORD } };
    },
    'POST /auth/change-password': async () => ({
      token: (await newAccount(url, 'A')).token,
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    }),
    'POST /shops': async () => ({
      token: (await newAccount(url, 'A')).token,
      body: { name: 'A', city: 'A' },
    }),
    'POST /shops/join': async () => {
      const { email, token } = await newAccount(url, 'A');
      const { code } = await shop.call('POST', '/invites', { email, permissions: [] });
      return { token, body: { code } };
    },
    'POST /shops/leave': async () => ({ token: (await shop.hire([])).token }),
    'POST /shops/abandon': async () => ({ token: (await newShop(url)).token }),
    'POST /inbox/read': async () => {
      await notifyOwner(db, shop.id, 'sms_low', { balanceFen: 0 });
      return { body: { ids: [(await shop.call('GET', '/inbox')).items[0].id] } };
    },
    'POST /invites': () => ({ body: { email: newEmail(), permissions: ['scan'] } }),
    'POST /messaging/topup': async () => ({ body: { code: (await makeCode(db, 1)).code } }),
    'GET /public/sms-reports/:id/:proof': () => {
      const id = randomUUID();
      return {
        params: { id, proof: reportUrl(context, id).split('/').at(-1) },
        query: { status: 2 },
      };
    },
    'POST /plates/recognise': () => ({ body: { photo } }),
    'PUT /official-account/banner': () => ({ body: { photo } }),
    'GET /public/shops/:shopId/banner': async () => {
      const banner = { ...params, id: randomUUID(), jpeg: photo };
      await db
        .insertInto('oaBanners')
        .values(banner)
        .onConflict((had) => had.doNothing())
        .execute();
      return { params };
    },
    'PUT /official-account': () => ({ body: { ...account.binding, verifyFile } }),
    'DELETE /official-account': async () => ({ token: (await newStorefront(wechat, url)).token }),
    'PUT /official-account/menu': () => ({ body: { menu } }),
    'GET /MP_verify_:name.txt': async () => {
      await shop.call('PUT', '/official-account', { ...account.binding, verifyFile });
      return { params: verifyFile };
    },
    'GET /public/shops/:shopId/wechat': () => {
      const signature = sign(account.callbackToken, '1', '2');
      return { params, query: { timestamp: '1', nonce: '2', echostr: '3', signature } };
    },
    'POST /public/shops/:shopId/wechat': () => {
      const sent = wrap(account, { FromUserName: newOpenId(), Event: 'subscribe' }, 1);
      const query = { timestamp: '1', nonce: sent.Nonce, msg_signature: sent.MsgSignature };
      return { params, query, raw: writeXml({ Encrypt: sent.Encrypt }) };
    },
    'GET /public/shops/:shopId/buy': async () => ({ ...(await atThePage({})), body: undefined }),
    'GET /public/shops/:shopId/buy/return': async () => {
      const { step, page, cookies } = buyerAt(url, shop.id, account);
      const back = new URL((await step((await step(page)).next!)).next!);
      const headers = { cookie: [...cookies.values()].join('; ') };
      return { params, headers, query: Object.fromEntries(back.searchParams) };
    },
    'POST /public/shops/:shopId/buy': () =>
      atThePage({ productId: shop.onSale.id, plate: '粤B12345', phone: '13800138000' }),
    'POST /public/shops/:shopId/buy/withdraw': async () => {
      const { order, visitor } = await shop.ordered();
      return atThePage({ orderId: order.id }, visitor);
    },
    'POST /broadcasts': () => ({ body: { groupIds, content: 'News' } }),
  };

  /** `name` is as in the matrix. Each request is on rows of its own, so it may use them up. */
  async function goodRequest(name: string): Promise<Request> {
    if (special[name]) return { token: shop.token, ...(await special[name]()) };
    const make = [matrix[name]!].flat()[0]!.request;
    const { ids, plate } = make?.length ? await restock() : ({} as never);
    const { id, query, body } = make?.(ids, plate) ?? {};
    return { token: shop.token, params: { id }, query, body: body as Request['body'] };
  }

  return { shop, photo, goodRequest };
}
