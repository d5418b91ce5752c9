import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../test/server';
import { eventually, newTextingShop } from '../../test/texts';
import { startStandInGateway, type ReceivedText, type StandInGateway } from '../demo/sms-gateway';
import { auditSmsBalances } from './audit';
import { noticeLowBalances } from './low-balance';

const received: ReceivedText[] = [];
let gateway: StandInGateway;
let server: TestServer;
beforeAll(async () => {
  gateway = await startStandInGateway((text) => received.push(text));
  server = await startTestServer({ SMS_GATEWAY_URL: gateway.url });
});
afterAll(() => server.close().finally(gateway.close));

const textsTo = (phone: string | null) => received.filter(({ to }) => to === phone);
const SKIPPED = 'skipped low_balance';

test.each([
  [4, 4, SKIPPED],
  [5, 0, 'sent 5'],
  [100, 95, 'sent 5'],
])('a charge at %i fen leaves %i, with its text %s', async (before, after, outcome) => {
  const shop = await newTextingShop(server, before);
  await shop.charge();
  await shop.settlesAt(after, [outcome]);
});

test('five charges racing for 12 fen send two texts', async () => {
  const shop = await newTextingShop(server, 12);
  const members = await Promise.all(Array.from({ length: 5 }, () => shop.member()));
  await Promise.all(members.map((member) => member.charge()));
  await eventually(() => expect(members.flatMap(({ phone }) => textsTo(phone))).toHaveLength(2));
  const statuses = async () => (await shop.log()).map(({ status }) => status).sort();
  await eventually(async () =>
    expect(await statuses()).toEqual(['sent', 'sent', 'skipped', 'skipped', 'skipped']),
  );
  expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(2);
});

test('a redeem and its reversal each tell the member, under the signature', async () => {
  const shop = await newTextingShop(server, 100);
  await shop.call('PATCH', '/messaging', { signature: ' 【示例洗车】' });
  const { charge, phone, vehicle } = await shop.member();
  const { id } = await charge();
  await shop.settlesAt(95, ['sent 5']);
  await shop.call('POST', `/transactions/${id}/reverse`, { note: 'Wrong car' });
  await shop.settlesAt(90, ['sent 5', 'sent 5']);
  expect(textsTo(phone).map(({ text }) => text)).toEqual([
    `【示例洗车】${vehicle.plate} Wash，消费30.00元，余额70.00元。`,
    `【示例洗车】${vehicle.plate} Wash，已撤销，退回30.00元，余额100.00元。`,
  ]);
});

test('no mobile number is skipped free, and texts off logs nothing', async () => {
  const shop = await newTextingShop(server, 100);
  await shop.charge(null);
  await shop.charge('+85261234567');
  await shop.call('PATCH', '/messaging', { smsEnabled: false });
  await shop.charge();
  await shop.settlesAt(100, ['skipped no_phone', 'skipped not_mobile']);
});

test('four resends at once send and charge once', async () => {
  const shop = await newTextingShop(server, 0);
  const { charge, phone } = await shop.member();
  const body = { transactionId: (await charge()).id };
  await shop.topUp(100);
  expect((await shop.log())[0].canResend).toBe(true);
  const answers = await Promise.all([1, 2, 3, 4].map(() => shop.send('POST', '/sms/send', body)));
  expect(answers.map(({ body }) => body.code ?? 'ok').sort()).toEqual([
    ...Array(3).fill('already_sent'),
    'ok',
  ]);
  await shop.settlesAt(95, [SKIPPED, 'sent 5']);
  expect(textsTo(phone)).toHaveLength(1);
  expect((await shop.log()).map(({ canResend }) => canResend)).toEqual([false, false]);
});

test("only the shop's own standing redeem can be sent again, while texts are on", async () => {
  const [shop, other] = [await newTextingShop(server, 0), await newTextingShop(server, 100)];
  const { id } = await shop.charge();
  const refusal = async (transactionId: string, as = shop) =>
    (await as.send('POST', '/sms/send', { transactionId })).body.code;
  expect(await refusal(id, other)).toBe('not_found');
  await shop.call('PATCH', '/messaging', { smsEnabled: false });
  expect(await refusal(id)).toBe('texts_off');
  await shop.call('PATCH', '/messaging', { smsEnabled: true });
  const reversal = await shop.call('POST', `/transactions/${id}/reverse`, { note: 'Wrong car' });
  expect(await refusal(id)).toBe('not_resendable');
  expect(await refusal(reversal.transaction.id)).toBe('not_resendable');
});

test('the owner gets one notice for each fall below 1 yuan', async () => {
  const shop = await newTextingShop(server, 100);
  const notices = async () => {
    await noticeLowBalances(server.db);
    return server.db.selectFrom('inbox').select('kind').where('shopId', '=', shop.id).execute();
  };
  expect(await notices()).toEqual([]);
  await shop.charge();
  await eventually(async () => expect(await notices()).toEqual([{ kind: 'sms_low' }]));
  await shop.charge();
  await shop.settlesAt(90, ['sent 5', 'sent 5']);
  expect(await notices()).toHaveLength(1);
  await shop.topUp(10);
  await shop.charge();
  await eventually(async () => expect(await notices()).toHaveLength(2));
});

test('the statement adds up to the balance, by shop day and in pages', async () => {
  const shop = await newTextingShop(server, 100);
  const earlier = (deltaFen: number, createdAt: string) =>
    ({ shopId: shop.id, kind: deltaFen > 0 ? 'topup' : 'fee', deltaFen, createdAt }) as const;
  await server.db
    .insertInto('smsLedger')
    .values([earlier(5, '2020-01-01T15:59:59Z'), earlier(-5, '2020-01-01T16:00:00Z')])
    .execute();
  await shop.charge();
  await shop.settlesAt(95, ['sent 5']);
  const first = await shop.call('GET', '/messaging/statement?limit=1');
  expect(first.items).toMatchObject([{ topUpFen: 100, spentFen: 5, balanceAfterFen: 95 }]);
  expect((await shop.call('GET', `/messaging/statement?cursor=${first.nextCursor}`)).items).toEqual(
    [
      { date: '2020-01-02', topUpFen: 0, spentFen: 5, balanceAfterFen: 0 },
      { date: '2020-01-01', topUpFen: 5, spentFen: 0, balanceAfterFen: 5 },
    ],
  );
  expect((await shop.call('GET', '/messaging')).daysLeft).toBe(19);
});

test('`settings` reads a masked log and works the toggle, but not the signature or top-up', async () => {
  const shop = await newTextingShop(server, 0);
  await shop.charge('13900138000');
  const staff = await shop.hire(['settings']);
  const log = await staff.call('GET', '/messages?channel=sms&status=skipped');
  expect(log.items).toMatchObject([{ phone: '139****8000' }]);
  expect(JSON.stringify(log)).not.toContain('13900138000');
  expect((await staff.call('GET', '/messages?status=sent')).items).toEqual([]);
  expect((await staff.call('PATCH', '/messaging', { smsEnabled: false })).smsEnabled).toBe(false);
  expect((await staff.send('PATCH', '/messaging', { signature: '别的' })).status).toBe(403);
  expect((await staff.send('POST', '/messaging/topup', { code: 'X' })).status).toBe(403);
});

test('the audit names a balance that differs from its ledger', async () => {
  const shop = await newTextingShop(server, 100);
  const hold = (balanceFen: number) =>
    server.db
      .updateTable('smsAccounts')
      .set({ balanceFen })
      .where('shopId', '=', shop.id)
      .execute();
  await hold(101);
  expect(await auditSmsBalances(server.db)).toEqual([
    `shop ${shop.id}: smsBalanceFen is 101, but its ledger sums to 100`,
  ]);
  await hold(100);
});
