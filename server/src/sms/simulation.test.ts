import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/server';
import { newTextingShop } from '../../test/texts';
import { startStandInGateway, type ReceivedText } from '../demo/sms-gateway';

const step = fc.record({
  kind: fc.constantFrom('charge', 'charge', 'reverse', 'resend', 'resend', 'report', 'topUp'),
  pick: fc.nat(1000),
  refuses: fc.constantFrom(false, false, true),
});

test('a seeded mix of charges, reversals, resends, reports and top-ups matches a plain model', async () => {
  const received: ReceivedText[] = [];
  let refusing = false;
  const gateway = await startStandInGateway((text, answer) => {
    received.push(text);
    if (refusing) answer.status = 403;
  });
  const server = await startTestServer({ SMS_GATEWAY_URL: gateway.url });
  onTestFinished(() => server.close().finally(gateway.close));
  const shop = await newTextingShop(server, 12);
  const { charge } = await shop.member(undefined, (await shop.product({ priceFen: 900_000 })).id);

  let balance = 12;
  const log: string[] = [];
  /** For each text that the gateway was given, its place in the log. */
  const submitted: number[] = [];
  const standing: { id: string; row: number }[] = [];
  function attempt() {
    if (balance < 5) return log.push('skipped low_balance') - 1;
    if (!refusing) balance -= 5;
    submitted.push(log.length);
    return log.push(refusing ? 'failed refused' : 'sent 5') - 1;
  }

  for (const { kind, pick, refuses } of fc.sample(step, { seed: 7, numRuns: 80 })) {
    refusing = refuses;
    const redeem = standing[pick % standing.length];
    if (kind === 'charge') standing.push({ id: (await charge()).id, row: attempt() });
    if (kind === 'topUp') {
      await shop.topUp(1 + (pick % 23));
      balance += 1 + (pick % 23);
    }
    if (kind === 'reverse' && redeem) {
      await shop.call('POST', `/transactions/${redeem.id}/reverse`, { note: 'Wrong car' });
      standing.splice(standing.indexOf(redeem), 1);
      attempt();
    }
    if (kind === 'resend' && redeem) {
      const { body } = await shop.send('POST', '/sms/send', { transactionId: redeem.id });
      if (log[redeem.row] === 'sent 5') expect(body.code).toBe('already_sent');
      else redeem.row = attempt();
    }
    if (kind === 'report' && submitted.length > 0) {
      const which = pick % submitted.length;
      await fetch(received[which]!.reportUrl.replace('%d', '2'));
      if (log[submitted[which]!] === 'sent 5') {
        log[submitted[which]!] = 'failed undelivered';
        balance += 5;
      }
    }
    await shop.settlesAt(balance, log);
  }
  expect(received).toHaveLength(submitted.length);
  expect(new Set(log).size).toBe(4);
});
