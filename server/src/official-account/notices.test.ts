import { fitKeyword } from '@carwash/core/notices';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { newLinkingShop } from '../../test/notices';
import { startTestServer } from '../../test/server';
import { eventually } from '../../test/texts';
import { startStandInGateway } from '../demo/sms-gateway';
import { startStandInWeChat } from '../demo/wechat';
import { keywordPatterns } from '../demo/wechat/template-messages';
import { auditSmsBalances } from '../sms/audit';
import { makeCode } from '../sms/codes';

const wechat = await startStandInWeChat();
const gateway = await startStandInGateway(() => undefined);
const server = await startTestServer({ ...wechat.env, SMS_GATEWAY_URL: gateway.url });
afterAll(() => server.close().finally(() => Promise.all([wechat.close(), gateway.close()])));

const newShop = () => newLinkingShop(wechat, server.url);
const failure = (MsgID: string) => ({
  Event: 'TEMPLATESENDJOBFINISH',
  MsgID,
  Status: 'failed:user block',
});

describe.concurrent('a usage notice', () => {
  it('goes once and free for each redemption of a linked member, and for nothing else', async () => {
    const shop = await newShop();
    const stranger = await shop.member();
    await shop.call('POST', stranger.redeem, stranger.wash);
    const { redeem, wash, vehicle, openId } = await shop.linkedMember(shop.products.bonus.id);
    const key = crypto.randomUUID();
    const [{ body }] = await Promise.all([1, 2].map(() => shop.send('POST', redeem, wash, key)));
    const transactionId = body.transaction.id;
    await shop.call('POST', `/transactions/${transactionId}/reverse`, { note: 'Wrong car' });
    await shop.call('POST', '/cash-washes', { ...wash, payment: { method: 'cash' } });

    await shop.settlesAt(['sent']);
    const { plate } = vehicle;
    expect(shop.account.notices).toMatchObject([
      {
        openId,
        values: { car_number1: plate, thing2: 'Wash', amount3: '30.00元', thing4: '40.00元' },
      },
    ]);
    expect(await shop.log()).toMatchObject([
      { template: 'usage', transactionId, plate, costFen: 0, phone: null, canResend: false },
    ]);
  });

  it("fits a long name and a count card into the template's keywords", async () => {
    const shop = await newShop();
    await shop.call('PATCH', `/services/${shop.service.id}`, { name: '精'.repeat(40) });
    await (await shop.linkedMember(shop.products.count.id)).charge();
    await shop.settlesAt(['sent']);
    expect(shop.account.notices[0].values).toMatchObject({
      thing2: `${'精'.repeat(19)}…`,
      amount3: '1',
      thing4: '2次',
    });
  });

  it('leaves a skipped text as it is, and resendable', async () => {
    const shop = await newShop();
    const { id } = await (await shop.linkedMember(undefined, '13800138000')).charge();
    await shop.settlesAt(['sent']);
    expect((await shop.call('GET', `/transactions/${id}`)).text.status).toBe('skipped');
    await shop.call('POST', '/messaging/topup', { code: (await makeCode(server.db, 100)).code });
    const again = await shop.call('POST', '/sms/send', { transactionId: id });
    expect(again).toMatchObject({ channel: 'sms', costFen: 5 });
    expect(await shop.log()).toHaveLength(1);
  });

  it.each([
    [40164, 'oa_address_not_listed'],
    [43004, 'oa_not_following'],
    [47003, 'oa_bad_template'],
    [-1, 'oa_unreachable'],
    ['hang', 'oa_no_answer'],
  ] as const)('fails on %s, while the charge and its text go through', async (trouble, reason) => {
    const shop = await newShop();
    await shop.call('POST', '/messaging/topup', { code: (await makeCode(server.db, 100)).code });
    const member = await shop.linkedMember(undefined, '13800138000');
    shop.account.trouble = trouble;
    const { id } = await member.charge();
    await eventually(async () =>
      expect((await shop.call('GET', `/transactions/${id}`)).text.status).toBe('sent'),
    );
    if (trouble === 'hang') await shop.settlesAt(['queued']);
    await shop.settlesAt([reason]);
    expect((await shop.call('GET', '/messaging')).smsBalanceFen).toBe(95);
    const view = server.db.transaction().setIsolationLevel('repeatable read');
    expect(await view.execute(auditSmsBalances)).toEqual([]);
  });

  it('outlasts a stale token and a busy moment', async () => {
    const { account, ...shop } = await newShop();
    const member = await shop.linkedMember();
    account.expireToken();
    account.trouble = -1;
    account.calls.length = 0;
    await member.charge();
    await eventually(() => expect(account.calls).not.toEqual([]));
    account.trouble = null;
    await shop.settlesAt(['sent']);
    expect(account.notices).toHaveLength(1);
  });

  it('says so when there is no template, and is not logged once unbound', async () => {
    const shop = await newShop();
    const member = await shop.linkedMember();
    await shop.call('PUT', '/official-account', { appId: shop.account.appId, templates: {} });
    await member.charge();
    await shop.settlesAt(['oa_no_template']);
    await shop.call('DELETE', '/official-account');
    await member.charge();
    expect(await shop.log()).toHaveLength(1);
  });

  it('turns to failed on a report, even one that overtakes the answer, and only its own', async () => {
    const [{ account, ...shop }, rival] = [await newShop(), await newShop()];
    const member = await shop.linkedMember();
    for (const outcomes of [['sent'], ['sent', 'sent']]) {
      await member.charge();
      await shop.settlesAt(outcomes);
    }
    const [first, second] = account.notices;
    await account.push({ ...failure(first.id), Status: 'success' });
    await rival.account.push(failure(first.id));
    await account.push(failure(second.id));
    account.onNotice = ({ id }) => account.push(failure(id));
    await member.charge();
    await shop.settlesAt(['sent', 'oa_undelivered', 'oa_undelivered']);
  });
});

it('fits any name or plate to the rule of its keyword', () => {
  const characters = fc.constantFrom(...'粤港学AZ09-😀 é');
  const typed = fc.string({ unit: characters, maxLength: 50 }).map((rest) => `粤B${rest}`);
  const kinds = fc.constantFrom('thing', 'character_string', 'car_number', 'phrase');
  fc.assert(
    fc.property(kinds, typed, (kind, value) => {
      expect(fitKeyword(`${kind}12`, value)).toMatch(keywordPatterns[kind]);
    }),
    { seed: 8, numRuns: 500 },
  );
  expect(fitKeyword('car_number1', 'ABC-1234')).toBe('ABC1234');
  expect(fitKeyword('number1', '-30.00元')).toBe('-30.00');
});
