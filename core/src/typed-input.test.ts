import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatYuan, MAX_AMOUNT_FEN, parseYuan } from './money';
import { maskPhone, normalisePhone } from './phones';
import { guessRegion, isUnusualPlate, normalisePlate, plateKey } from './plates';
import { addDays, shopDay } from './shop-time';

describe('yuan', () => {
  it.each([
    ['19.9', 1990],
    ['１９．９', 1990],
    ['¥19.90', 1990],
    ['￥ 19。9元', 1990],
    ['1,000', 100_000],
    ['.5', 50],
  ])('reads %s', (typed, fen) => expect(parseYuan(typed)).toEqual({ ok: true, fen }));

  it.each([
    ['1.005', 'amount_too_precise'],
    ['-1', 'amount_negative'],
    ['1,5', 'bad_amount'],
    ['1e3', 'bad_amount'],
    ['1000000.01', 'amount_too_large'],
    [' ', 'required'],
  ])('refuses %s', (typed, problem) => expect(parseYuan(typed)).toEqual({ ok: false, problem }));

  it('reads back every amount that it shows', () => {
    const property = fc.property(fc.nat(MAX_AMOUNT_FEN), (fen) => {
      expect(parseYuan(formatYuan(fen))).toEqual({ ok: true, fen });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('plates', () => {
  it.each([
    ['粤b·12345', '粤B 12345'],
    ['ABC-1234', 'abc1234'],
    ['粵Ｂ－１２３４５', '粤B12345'],
  ])('takes %s and %s for one vehicle', (one, other) =>
    expect(plateKey(one)).toBe(plateKey(other)),
  );

  it.each([
    ['粤BD12345', 'mainland'],
    ['粤Z1234港', 'mainland'],
    ['京A1234学', 'mainland'],
    ['ma-12-34', 'MO'],
    ['MA1234', 'MO'],
    ['ABC-1234', 'TW'],
    ['sx 2815', 'HK'],
  ])('knows %s as %s', (typed, region) => {
    const plate = normalisePlate(typed);
    expect([guessRegion(plate), isUnusualPlate(plate)]).toEqual([region, false]);
  });

  it('warns of a plate in no known format', () => expect(isUnusualPlate('粤B12')).toBe(true));
});

it.each(['+86 138-0013-8000', '１３８ ００１３ ８０００', '008613800138000'])(
  'normalises the phone %s',
  (typed) => {
    expect(normalisePhone(typed)).toBe('13800138000');
    expect(maskPhone(normalisePhone(typed))).toBe('138****8000');
  },
);

it('turns the day at midnight in Shanghai', () => {
  expect(shopDay('2028-02-28T15:59:59.999Z')).toBe('2028-02-28');
  expect(shopDay('2028-02-28T16:00:00Z')).toBe('2028-02-29');
  expect(addDays('2028-02-29', 1)).toBe('2028-03-01');
});
