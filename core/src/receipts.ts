import type { Transaction } from './api/ledger';
import { chineseYuan } from './money';
import { dayAndClock } from './shop-time';

export type ReceiptLine = [label: string, value: string];

/** Receipts go to customers, so they are in Chinese whatever the phone's language. */
export interface Receipt {
  heading: string[];
  lines: ReceiptLine[];
}

const titles = {
  issue: '办卡',
  topup: '充值',
  redeem: '会员卡消费',
  cash_wash: '洗车',
  refund: '退卡',
} satisfies Record<Transaction['kind'], string>;

const methods = { cash: '现金', qr: '扫码' };

type MaybeLine = [label: string, value: string | false | null | undefined];

function moved({
  kind,
  amountFen,
  usesDelta,
  bonusDeltaFen,
  reversesId,
}: Transaction): MaybeLine[] {
  const uses = usesDelta !== 0 && `${Math.abs(usesDelta)}次`;
  const amount = chineseYuan(Math.abs(amountFen));
  const bonus = bonusDeltaFen !== 0 && chineseYuan(Math.abs(bonusDeltaFen));
  if (kind === 'redeem') {
    return [
      [reversesId ? '退回卡内' : '本次扣除', uses || amount],
      ['其中赠送金', bonus],
    ];
  }
  if (kind === 'refund' || reversesId) {
    return [
      ['退款金额', amount],
      ['作废赠送金', bonus],
      ['作废次数', uses],
    ];
  }
  return [
    ['实收金额', amount],
    ['赠送金额', bonus],
    ['购买次数', uses],
  ];
}

function leftOnCard(entry: Transaction): MaybeLine[] {
  if (entry.cardId === null || entry.kind === 'refund') return [];
  const expiry: MaybeLine = ['有效期至', entry.expiresAfter];
  if (entry.usesAfter !== null) return [['剩余次数', `${entry.usesAfter}次`], expiry];
  return [
    ['卡内余额', chineseYuan(entry.balanceAfterFen ?? 0)],
    ['赠送余额', !!entry.bonusAfterFen && chineseYuan(entry.bonusAfterFen)],
    expiry,
  ];
}

/** Made from saved figures alone, so a later copy shows the card as it stood then. */
export function receiptOf(entry: Transaction, shopName: string, copy: boolean): Receipt {
  const lines: MaybeLine[] = [
    [entry.vehicleId ? '车牌' : '会员车牌', entry.plate],
    ['服务', entry.serviceName],
    ['会员卡', entry.cardName],
    ['充值项目', entry.kind === 'topup' && entry.productName],
    ...moved(entry),
    ['支付方式', entry.payment && methods[entry.payment.method]],
    ['支付单号', entry.payment?.reference],
    ...leftOnCard(entry),
    ['原因', entry.note],
    ['经办人', entry.staffName],
    ['时间', dayAndClock(entry.createdAt)],
    ['单号', entry.id.slice(-12).toUpperCase()],
  ];
  return {
    heading: [
      shopName,
      `${titles[entry.kind]}${entry.reversesId ? '撤销' : ''}小票`,
      ...(copy ? ['（补打）'] : []),
      ...(entry.reversedById ? ['（此单已撤销）'] : []),
    ],
    lines: lines.filter((line): line is ReceiptLine => !!line[1]),
  };
}

export const testReceipt = (shopName: string, widthMm: number, now: Date): Receipt => ({
  heading: [shopName, '测试打印'],
  lines: [
    ['纸宽', `${widthMm}毫米`],
    ['时间', dayAndClock(now)],
  ],
});
