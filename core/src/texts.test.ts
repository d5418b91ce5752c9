import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT_FEN, yuanDigits } from './money';
import { daysOfTexts, SEGMENT_LENGTH, signatureOf, usageText } from './texts';

const sender = { signature: null, shopName: '示例洗车' };
const stored = {
  plate: '粤B12345',
  serviceName: '标准洗车',
  amountFen: 3000,
  usesDelta: 0,
  balanceAfterFen: 47000,
  bonusAfterFen: 10000,
  usesAfter: null,
  reversesId: null,
};
const counted = { ...stored, amountFen: 0, usesDelta: -1, usesAfter: 9 };

test.each([
  [stored, '消费30.00元，余额570.00元。'],
  [counted, '使用1次，剩余9次。'],
  [{ ...stored, amountFen: -3000, reversesId: 'x' }, '已撤销，退回30.00元，余额570.00元。'],
  [{ ...counted, usesDelta: 1, reversesId: 'x' }, '已撤销，退回1次，剩余9次。'],
])('says what was taken and what is left (%#)', (transaction, ending) => {
  expect(usageText(sender, transaction)).toBe(`【示例洗车】粤B12345 标准洗车，${ending}`);
});

test("signs with the owner's signature, or the start of the shop's name", () => {
  expect(signatureOf({ signature: '示例', shopName: '别的名字' })).toBe('示例');
  expect(signatureOf({ signature: null, shopName: '【一二三四五六七八九】' })).toBe(
    '一二三四五六七八',
  );
});

test.each([
  ['Sample Car Wash', 'Sample'],
  ['Blue Sky Wash', 'Blue Sky'],
  ['Wash & Shine', 'Wash'],
  ['示例洗车 Express', '示例洗车'],
  ['Café Crème', 'Café'],
  ['Supercleaners', 'Supercle'],
])('%s signs as %s, in whole words where it can', (shopName, signature) => {
  expect(signatureOf({ signature: null, shopName })).toBe(signature);
});

test('is one whole segment with its amounts intact, whatever the names', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'洗车A1 🚗𠮷【】'),
    maxLength: 40,
    size: 'max',
  });
  const fen = fc.integer({ min: 0, max: MAX_AMOUNT_FEN });
  const given = fc.record({
    shopName: name,
    plate: name.map((plate) => plate.replace(/[【】]/g, '')),
    serviceName: name,
    amountFen: fen,
    balanceAfterFen: fen,
    bonusAfterFen: fen,
    reversesId: fc.constantFrom(null, 'x'),
  });
  fc.assert(
    fc.property(given, ({ shopName, ...rest }) => {
      const text = usageText({ signature: null, shopName }, { ...stored, ...rest });
      expect(text.length).toBeLessThanOrEqual(SEGMENT_LENGTH);
      expect(text).toMatch(/^【[^【】]+】[^【】]+$/);
      expect(text).not.toMatch(/\p{Cs}/u);
      const left = yuanDigits(rest.balanceAfterFen + rest.bonusAfterFen);
      expect(text).toContain(`${yuanDigits(rest.amountFen)}元，余额${left}元`);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('estimates the days left from the recent pace', () => {
  expect(daysOfTexts(1000, 700, 7)).toBe(10);
  expect(daysOfTexts(1000, 0, 7)).toBeNull();
});
