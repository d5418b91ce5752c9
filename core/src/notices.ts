// What the official account tells members and owners, and how it fits WeChat's templates.
import type { Transaction } from './api/ledger';
import { chineseYuan } from './money';
import { FINAL_REMINDER_DAYS, type NoticeField, type NoticeKind } from './official-account';
import { addDays, dayAndClock, type Day } from './shop-time';
import { leftFen, shorten, type TextedTransaction } from './texts';

export interface NoticeWords<K extends NoticeKind = NoticeKind> {
  template: K;
  facts: Partial<Record<NoticeField, string>>;
  /** The same in one line, for the message log. */
  body: string;
}

type Facts<K extends NoticeKind> = Record<NoticeField<K>, string>;

export function usageWords(
  shop: string,
  wash: TextedTransaction & Pick<Transaction, 'cardName' | 'createdAt'>,
): NoticeWords<'usage'> {
  const counted = wash.usesDelta !== 0;
  const facts: Facts<'usage'> = {
    shop,
    plate: wash.plate ?? '',
    service: wash.serviceName ?? '',
    card: wash.cardName ?? '',
    amount: counted ? `${-wash.usesDelta}次` : chineseYuan(wash.amountFen),
    balance: counted ? `${wash.usesAfter ?? 0}次` : chineseYuan(leftFen(wash)),
    time: dayAndClock(wash.createdAt),
  };
  const body = `${facts.plate} ${facts.service}，消费${facts.amount}，剩余${facts.balance}。`;
  return { template: 'usage', facts, body };
}

const itemNames = { insurance: '车辆保险', inspection: '车辆年检' };
export type DueItem = keyof typeof itemNames;

export function reminderWords(
  shop: string,
  { plate, item, due }: { plate: string; item: DueItem; due: Day },
): NoticeWords<'reminder'> {
  const facts: Facts<'reminder'> = { shop, plate, item: itemNames[item], dueDate: due };
  return { template: 'reminder', facts, body: `${plate} ${facts.item}将于 ${due} 到期。` };
}

export function reportWords(
  shop: string,
  day: { date: Day; revenueFen: number; washes: number; newMembers: number },
): NoticeWords<'report'> {
  const facts: Facts<'report'> = {
    shop,
    date: day.date,
    revenue: chineseYuan(day.revenueFen),
    washes: String(day.washes),
    newMembers: String(day.newMembers),
  };
  const body = `${day.date} 营收${facts.revenue}，洗车${day.washes}次，新会员${day.newMembers}位。`;
  return { template: 'report', facts, body };
}

/** A sign is never dropped: a refused notice is better than a wrong figure. */
const figure = (value: string) => value.replace(/[^\d.-]/g, '');

const fitters = new Map<string, (value: string) => string>([
  ['thing', (value) => shorten(value, 20)],
  ['character_string', (value) => value.replace(/[^ -~]/g, '').slice(0, 32)],
  [
    'car_number',
    (value) =>
      value
        .replace(/[^A-Z\d\u4e00-\u9fff]/gi, '')
        .slice(0, 8)
        .replace(/(?!^)[\u4e00-\u9fff](?!$)/g, ''),
  ],
  ['amount', (value) => (value.endsWith('元') ? value : figure(value))],
  ['number', figure],
  ['phrase', (value) => value.replace(/[^\u4e00-\u9fff]/g, '').slice(0, 5)],
]);

/** WeChat refuses a whole notice for one value that breaks its keyword's rule. */
export const fitKeyword = (keyword: string, value: string): string =>
  fitters.get(keyword.replace(/\d+$/, ''))?.(value) ?? value;

/**
 * Which reminder of a due date fell on a day from `from` to `today`, if any. When downtime has
 * passed over both, only the later is worth sending.
 */
export function reminderStage(
  due: Day,
  leadDays: number,
  { from, today }: { from: Day; today: Day },
): 'lead' | 'week' | null {
  const fell = [leadDays, FINAL_REMINDER_DAYS].filter((days) => {
    const day = addDays(due, -days);
    return day >= from && day <= today;
  });
  if (due < today || fell.length === 0) return null;
  return Math.min(...fell) === FINAL_REMINDER_DAYS ? 'week' : 'lead';
}
