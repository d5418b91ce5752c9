import { Refusal, type RefusalCode } from '@carwash/core/refusals';

export type WeChatTrouble = Extract<RefusalCode, `oa_${string}`>;

/** WeChat's JSON. Message ids are text here, since they pass 2^53. */
export interface WeChatAnswer {
  errcode?: number;
  errmsg?: string;
  [field: string]: unknown;
}

const errcodes: Partial<Record<WeChatTrouble, number[]>> = {
  oa_unreachable: [-1],
  oa_bad_credentials: [40001, 40013, 40125],
  oa_address_not_listed: [40164],
  oa_address_awaits_approval: [89503],
  oa_not_permitted: [48001],
  oa_quota_spent: [45009, 45011],
  oa_not_following: [40003, 43004],
  oa_bad_template: [40037, 47003],
};

/**
 * A call that WeChat refused or did not answer. A route may let it pass as its own refusal.
 * After `oa_unreachable` the call certainly had no effect; after `oa_no_answer` it may have had.
 */
export class WeChatError extends Refusal {
  declare readonly code: WeChatTrouble;

  constructor(
    code: WeChatTrouble,
    readonly answer: WeChatAnswer = {},
  ) {
    const serverAddress = /invalid ip ([\da-f.:]+)/i.exec(answer.errmsg ?? '')?.[1];
    super(code, { errcode: answer.errcode, serverAddress });
  }
}

export function errorFor(answer: WeChatAnswer): WeChatError {
  const known = Object.entries(errcodes).find(([, codes]) => codes.includes(answer.errcode ?? 0));
  return new WeChatError((known?.[0] as WeChatTrouble | undefined) ?? 'oa_refused', answer);
}
