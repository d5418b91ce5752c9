import type { Transaction } from './api/ledger';
import { chineseYuan } from './money';
import { MAX_PLATE_LENGTH } from './plates';

export const TEXT_FEE_FEN = 5;
export const LOW_SMS_BALANCE_FEN = 100;

/** One billed segment of a Chinese text, in UTF-16 units. */
export const SEGMENT_LENGTH = 70;
export const MIN_SIGNATURE_LENGTH = 2;
export const MAX_SIGNATURE_LENGTH = 8;

export interface TextSender {
  signature: string | null;
  shopName: string;
}

export type TextedTransaction = Pick<
  Transaction,
  | 'plate'
  | 'serviceName'
  | 'amountFen'
  | 'usesDelta'
  | 'balanceAfterFen'
  | 'bonusAfterFen'
  | 'usesAfter'
  | 'reversesId'
>;

/** Carriers read every 【…】 as a signature, so a name may not bring its own. */
const withoutBrackets = (name: string) => name.replace(/[【】]/g, '').trim();

/** Never ends in half a surrogate pair. */
const cut = (text: string, length: number) => text.slice(0, length).replace(/\p{Cs}$/u, '');

export const shorten = (text: string, length: number): string =>
  text.length <= length ? text : `${cut(text, length - 1)}…`;

/** Drops a Latin word that the cut would split, unless too little would be left to sign with. */
function startOf(name: string): string {
  const start = cut(name, MAX_SIGNATURE_LENGTH);
  const splitsWord = /^[a-zÀ-ɏ\d]/iu.test(name.slice(start.length));
  const whole = splitsWord ? start.replace(/[\s\p{P}]*[a-zÀ-ɏ\d]*$/iu, '') : start;
  return (whole.length >= MIN_SIGNATURE_LENGTH ? whole : start).trim();
}

/** The owner's signature, or else the start of the shop's name. */
export const signatureOf = ({ signature, shopName }: TextSender): string =>
  startOf(withoutBrackets(signature ?? shopName)) || '洗车会员';

/** Principal and bonus together. */
export const leftFen = ({ balanceAfterFen, bonusAfterFen }: TextedTransaction): number =>
  (balanceAfterFen ?? 0) + (bonusAfterFen ?? 0);

function outcome(transaction: TextedTransaction): string {
  const { amountFen, usesDelta, usesAfter } = transaction;
  const reversed = transaction.reversesId !== null;
  if (usesDelta !== 0) {
    return `${reversed ? '已撤销，退回' : '使用'}${Math.abs(usesDelta)}次，剩余${usesAfter ?? 0}次。`;
  }
  const left = chineseYuan(leftFen(transaction));
  return `${reversed ? '已撤销，退回' : '消费'}${chineseYuan(Math.abs(amountFen))}，余额${left}。`;
}

/** What a member is told of a redemption or its reversal. Names give way so that it is one segment. */
export function usageText(sender: TextSender, transaction: TextedTransaction): string {
  const head = `【${signatureOf(sender)}】${shorten(transaction.plate ?? '', MAX_PLATE_LENGTH)} `;
  const tail = `，${outcome(transaction)}`;
  const room = SEGMENT_LENGTH - head.length - tail.length;
  return head + shorten(withoutBrackets(transaction.serviceName ?? ''), room) + tail;
}

export const textsLeft = (balanceFen: number): number => Math.floor(balanceFen / TEXT_FEE_FEN);

/** Whole days that a balance lasts at the pace of `spentFen` in `days`. Null with no pace to go by. */
export const daysOfTexts = (balanceFen: number, spentFen: number, days: number): number | null =>
  spentFen > 0 ? Math.floor((balanceFen * days) / spentFen) : null;
