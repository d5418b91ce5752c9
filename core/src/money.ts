import type { ProblemCode } from './problems';

export const MAX_AMOUNT_FEN = 100_000_000;

type ParsedYuan = { ok: true; fen: number } | { ok: false; problem: ProblemCode };

const YUAN = /^(-?)(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;

/** Reads typed yuan as decimal text, never as a float. */
export function parseYuan(typed: string): ParsedYuan {
  const bare = typed
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replaceAll('−', '-')
    .trim()
    .replace(/^(-?)\s*¥\s*|\s*[元块]$/g, '$1');
  if (bare === '') return { ok: false, problem: 'required' };
  const [, sign, whole = '', decimals = ''] = YUAN.exec(bare) ?? [];
  if (whole === '' && decimals === '') return { ok: false, problem: 'bad_amount' };
  if (sign) return { ok: false, problem: 'amount_negative' };
  if (/[1-9]/.test(decimals.slice(2)) || decimals.length === 3) {
    // "1.000" may mean a thousand, so three decimals are refused even when they are zeros.
    return { ok: false, problem: 'amount_too_precise' };
  }
  const fen = Number(whole.replaceAll(',', '') + decimals.slice(0, 2).padEnd(2, '0'));
  return fen > MAX_AMOUNT_FEN ? { ok: false, problem: 'amount_too_large' } : { ok: true, fen };
}

/** `123456` → `1234.56`: for fields. */
export function yuanDigits(fen: number): string {
  const digits = String(Math.abs(fen)).padStart(3, '0');
  return `${fen < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `123456` → `1234.56元`: for customers. Many receipt printers have no "¥". */
export const chineseYuan = (fen: number): string => `${yuanDigits(fen)}元`;

/** `123456` → `¥1,234.56`: for screens. */
export function formatYuan(fen: number): string {
  const grouped = yuanDigits(Math.abs(fen)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${fen < 0 ? '-' : ''}¥${grouped}`;
}
