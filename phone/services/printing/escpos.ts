import type { PaperWidth } from '@carwash/core/api/printers';
import type { Receipt, ReceiptLine } from '@carwash/core/receipts';
import iconv from 'iconv-lite';

const COLUMNS = { 58: 32, 80: 48 };
const RESET = '\x1b@';
const CHINESE_ON = '\x1c&';
// A printer without a cutter needs the blank lines to tear the receipt off.
const FEED_AND_CUT = '\x1bd\x04\x1dVB\x00';

// iconv-lite is typed with Node's Buffer, which the app's types do not have.
const encode = (text: string) => iconv.encode(text, 'gb18030') as Uint8Array;

/** One byte prints one column wide, and a two-byte character two. */
const widthOf = (text: string) => encode(text).length;

/** Control characters would be commands, and many printers garble four-byte characters. */
function printable(text: string): string[] {
  const plain = text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Mn}]/gu, '')
    .replaceAll('¥', '￥');
  return Array.from(plain, (character) => (widthOf(character) > 2 ? '?' : character));
}

function wrap(text: string, columns: number): string[] {
  const rows: string[] = [];
  let row = '';
  for (const character of printable(text)) {
    if (widthOf(row + character) > columns) {
      rows.push(row);
      row = '';
    }
    row += character;
  }
  return [...rows, row];
}

const spaces = (count: number) => ' '.repeat(Math.floor(count));

function labelled([label, value]: ReceiptLine, columns: number): string[] {
  const room = columns - widthOf(label);
  return wrap(value, room - 1).map(
    (row, index) =>
      (index === 0 ? label : spaces(widthOf(label))) + spaces(room - widthOf(row)) + row,
  );
}

export function toEscPos({ heading, lines }: Receipt, widthMm: PaperWidth): Uint8Array {
  const columns = COLUMNS[widthMm];
  const rows = [
    ...heading
      .flatMap((text) => wrap(text, columns))
      .map((row) => spaces((columns - widthOf(row)) / 2) + row),
    '-'.repeat(columns),
    ...lines.flatMap((line) => labelled(line, columns)),
  ];
  return encode(`${RESET}${CHINESE_ON}${rows.join('\n')}\n${FEED_AND_CUT}`);
}
