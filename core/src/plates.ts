export const regions = ['mainland', 'HK', 'MO', 'TW'] as const;
export type Region = (typeof regions)[number];

export const PROVINCES = '京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼';
export const ENDINGS = '港澳学警挂';
export const MAX_PLATE_LENGTH = 12;

const STARTS_WITH_PROVINCE = new RegExp(`^[${PROVINCES}]`);
const MAINLAND = new RegExp(`^[${PROVINCES}][A-Z](?:[A-Z0-9]{5,6}|[A-Z0-9]{4}[学警挂])$`);
const CROSS_BORDER = /^粤Z[A-Z0-9]{4}[港澳]$/;
const HONG_KONG_OR_MACAU = /^[A-Z]{1,2}\d{1,4}$/;
const MACAU_DASHED = /^[A-Z]{1,2}-\d{2}-\d{2}$/;
const MACAU_PREFIX = /^M[A-Z]?\d{4}$/;
const TAIWAN = /^[A-Z0-9]{2,4}-[A-Z0-9]{2,4}$/;

/** The plate as it is stored and shown. Only plates without a province keep their dashes. */
export function normalisePlate(typed: string): string {
  const plate = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Cf}.·•・‧∙⋅●。]/gu, '')
    .replace(/[\p{Pd}−ー]+/gu, '-')
    .replace(/^-|-$/g, '')
    .replace('粵', '粤');
  return STARTS_WITH_PROVINCE.test(plate) ? plate.replaceAll('-', '') : plate;
}

/** What is unique per shop: `ABC-1234` and `abc1234` are one vehicle. */
export const plateKey = (typed: string): string => normalisePlate(typed).replaceAll('-', '');

export const hasPlateCharacters = (plate: string): boolean =>
  /^[A-Z0-9\p{Script=Han}-]+$/u.test(plate);

export function guessRegion(plate: string): Region {
  if (/\p{Script=Han}/u.test(plate)) return 'mainland';
  if (MACAU_DASHED.test(plate) || MACAU_PREFIX.test(plateKey(plate))) return 'MO';
  return TAIWAN.test(plate) ? 'TW' : 'HK';
}

/** Allowed, with a warning: the plate fits no known format. */
export const isUnusualPlate = (plate: string): boolean =>
  ![MAINLAND, CROSS_BORDER, HONG_KONG_OR_MACAU, MACAU_DASHED, TAIWAN].some((format) =>
    format.test(plate),
  );
