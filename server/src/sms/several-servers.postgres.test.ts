import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { caller } from '../../test/shop';
import { eventually, newTextingShop } from '../../test/texts';
import { startStandInGateway } from '../demo/sms-gateway';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { auditSmsBalances } from './audit';

test('two servers send each text once, and return the fee of each refused one', async () => {
  const numbers: string[] = [];
  const gateway = await startStandInGateway(({ to }, answer) => {
    if (numbers.push(to) % 4 === 0) answer.status = 403;
  });
  const first = await startTestServer({ SMS_GATEWAY_URL: gateway.url });
  const second = await startServer(readSettings(first.env));
  onTestFinished(() => second.close().finally(first.close).finally(gateway.close));

  const shop = await newTextingShop(first, 1000);
  const members = await Promise.all(Array.from({ length: 60 }, () => shop.member()));
  await Promise.all(
    members.map(({ redeem, wash }, n) =>
      caller(n % 2 ? first.url : second.url, shop.token)('POST', redeem, wash),
    ),
  );
  await eventually(async () =>
    expect((await shop.call('GET', '/messages?status=queued')).items).toEqual([]),
  );
  expect(numbers.sort()).toEqual(members.map(({ phone }) => phone).sort());
  expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(1000 - 45 * 5);
  expect(await auditSmsBalances(first.db)).toEqual([]);
});
