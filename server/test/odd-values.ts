import { randomBytes } from 'node:crypto';

const deep = (levels: number, open = '[', core = '', close = ']') =>
  open.repeat(levels) + core + close.repeat(levels);

/** Long, and beyond compressing, which is what an index entry cannot hold. */
const noise = (length: number) => randomBytes(length / 2).toString('hex');

export const ODD_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  `'"\\%_{,}<&]]>$1`,
  '🚗㍿'.repeat(3),
  noise(10_000),
  '2027-02-30',
  '0000-01-01',
  '2199-12-31T23:59:59.9999999+23:59',
  '24:00',
  '1.5',
  '-1',
  '2147483648',
  '9007199254740991',
  '00000000-0000-0000-0000-000000000000',
  '__proto__',
];

export const ODD_VALUES: unknown[] = [
  ...ODD_TEXTS,
  undefined,
  null,
  true,
  0,
  1.5,
  -1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e30,
  {},
  [],
  [null],
  JSON.parse(deep(500)),
];

export const BODY_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=b',
  'text/xml',
  'text/plain',
];

/** Whole bodies that no route takes, whatever type they claim. */
export const ODD_BODIES: (string | Uint8Array)[] = [
  '7',
  '{"a":',
  '{"__proto__":{"a":1}}',
  deep(30_000),
  deep(9000, '<a>', '', '</a>'),
  '<!DOCTYPE x [<!ENTITY a "b">]><xml><Encrypt>&a;</Encrypt></xml>',
  '--b\r\ncontent-disposition: form-data; name="photo"; filename="a"\r\n\r\ncut off',
  '%=%E0%A4%A&proof=1&proof=2&__proto__=1',
  Uint8Array.of(0xff, 0xfe, 0, 0xed, 0xa0, 0x80),
  `"${'x'.repeat(70_000)}"`,
];

type Place = string[];

/** Where a value can go: each property that the schema names, and each part of a good value. */
export function placesIn(schema: any, good: any): Place[] {
  const names = Object.keys({ ...schema?.properties, ...(typeof good === 'object' && good) });
  return names.flatMap((name) => [
    [name],
    ...placesIn(schema?.properties?.[name], good?.[name]).map((rest) => [name, ...rest]),
  ]);
}

export function withValue(whole: any, [name, ...rest]: Place, value: unknown): any {
  if (name === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [name]: withValue(whole?.[name], rest, value) });
}

/** Half a surrogate pair has no UTF-8, so it travels as the bytes that a careless client sends. */
export const inUrl = (value: unknown): string =>
  value === '\ud800' ? '%ED%A0%80' : encodeURIComponent(String(value));
