import { once } from 'node:events';
import { createServer, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { receiptOf } from '@carwash/core/receipts';
import TcpSocket from 'react-native-tcp-socket';
import { afterEach, expect, test, vi } from 'vitest';
import { StandInPrinter } from '@/test/printer-stand-in';
import { toHtml } from './html';
import { networkPrinter } from './network';
import { tryPrinting } from './printer';

vi.mock('react-native-tcp-socket', async () => ({
  default: { createConnection: (await import('node:net')).createConnection },
}));

afterEach(() => vi.useRealTimers());

const issue = {
  id: '00000000-0000-4000-8000-0123456789ab',
  kind: 'issue',
  cardId: 'card',
  cardName: '金卡',
  plate: '粤B12345',
  amountFen: 50_000,
  bonusDeltaFen: 10_000,
  usesDelta: 0,
  balanceAfterFen: 50_000,
  bonusAfterFen: 10_000,
  usesAfter: null,
  expiresAfter: '2027-03-01',
  payment: { method: 'cash', reference: null },
  staffName: '店员',
  note: '',
  createdAt: '2026-03-01T16:05:00.000Z',
};
const receipt = (changes = {}, copy = false) =>
  receiptOf({ ...issue, ...changes }, '示例洗车', copy);

async function listen() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, address: { host: '127.0.0.1', port: server.address().port } };
}

async function printedRows(sent, widthMm) {
  const { server, address } = await listen();
  const received = once(server, 'connection').then(([socket]) => buffer(socket));
  await networkPrinter({ ...address, widthMm }).print(sent);
  const bytes = await received;
  server.close();
  expect(bytes.subarray(0, 4).toString('hex')).toBe('1b401c26');
  expect(bytes.subarray(-8).toString('hex')).toBe('0a1b64041d564200');
  return new TextDecoder('gb18030').decode(bytes.subarray(4, -8)).split('\n');
}

const columnsOf = (row) => row.replace(/[^ -~]/g, '..').length;

test('acceptance 12: an unreachable network printer is a fault to reprint after', async () => {
  const { server, address } = await listen();
  await once(server.close(), 'close');
  const printer = networkPrinter({ ...address, widthMm: 58 });
  expect(await tryPrinting(printer, receipt())).toBe('unreachable');
});

test('a printer that never answers is given up after five seconds', async () => {
  vi.useFakeTimers();
  const silent = new Socket();
  vi.spyOn(TcpSocket, 'createConnection').mockReturnValueOnce(silent);
  const printer = networkPrinter({ host: '127.0.0.1', port: 9100, widthMm: 58 });
  const outcome = tryPrinting(printer, receipt());
  await vi.dynamicImportSettled();
  vi.advanceTimersByTime(4999);
  expect(silent.destroyed).toBe(false);
  vi.advanceTimersByTime(1);
  expect(await outcome).toBe('unreachable');
  expect(silent.destroyed).toBe(true);
});

test.each([
  [58, 32],
  [80, 48],
])('at %i mm the bytes decode to Chinese lines of %i columns', async (widthMm, columns) => {
  const [shop, title, ...rows] = await printedRows(receipt(), widthMm);
  const indent = ' '.repeat((columns - 8) / 2);
  expect([shop, title]).toEqual([`${indent}示例洗车`, `${indent}办卡小票`]);
  expect(rows.map((row) => row.replace(/ +/, ' '))).toEqual([
    '-'.repeat(columns),
    '会员车牌 粤B12345',
    '会员卡 金卡',
    '实收金额 500.00元',
    '赠送金额 100.00元',
    '支付方式 现金',
    '卡内余额 500.00元',
    '赠送余额 100.00元',
    '有效期至 2027-03-01',
    '经办人 店员',
    '时间 2026-03-02 00:05',
    '单号 0123456789AB',
  ]);
  expect(new Set(rows.map(columnsOf))).toEqual(new Set([columns]));
});

test('typed text wraps, and is never a printer command or markup', async () => {
  const sent = receipt({ note: `\x1bp\x00\x1dV\n¥5🚗<img>${'很长'.repeat(20)}` });
  const rows = (await printedRows(sent, 58)).slice(2);
  expect(new Set(rows.map(columnsOf))).toEqual(new Set([32]));
  expect(rows.join('').replaceAll(' ', '')).toContain(`原因pV￥5?<img>${'很长'.repeat(20)}经办人`);
  expect(toHtml(sent, 58)).toContain('&#60;img&#62;');
});

test.each([
  [
    '会员卡消费小票',
    { kind: 'redeem', usesDelta: -1, usesAfter: 4 },
    { 本次扣除: '1次', 剩余次数: '4次' },
  ],
  [
    '会员卡消费撤销小票',
    { kind: 'redeem', amountFen: -3000, reversesId: 'first' },
    { 退回卡内: '30.00元' },
  ],
  ['洗车小票', { kind: 'cash_wash', cardId: null, amountFen: 3000 }, { 实收金额: '30.00元' }],
  ['充值小票', { kind: 'topup', productName: '银卡' }, { 充值项目: '银卡', 实收金额: '500.00元' }],
  [
    '退卡小票',
    { kind: 'refund', bonusDeltaFen: -10_000 },
    { 退款金额: '500.00元', 作废赠送金: '100.00元' },
  ],
])('%s shows its own figures', (title, changes, expected) => {
  const { heading, lines } = receipt(changes);
  expect(heading).toEqual(['示例洗车', title]);
  expect(Object.fromEntries(lines)).toMatchObject(expected);
});

test('a reprint after a failure is marked as a copy', async () => {
  const printer = new StandInPrinter();
  printer.failing = true;
  expect(await tryPrinting(printer, receipt())).toBe('unreachable');
  printer.failing = false;
  expect(await tryPrinting(printer, receipt({}, true))).toBe('sent');
  expect(printer.receipts).toMatchObject([{ heading: ['示例洗车', '办卡小票', '（补打）'] }]);
});
