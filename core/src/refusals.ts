import type { z } from 'zod';
import { check, problemText, type FieldProblems, type Problem, type ProblemCode } from './problems';

/** Every error that the API answers with: HTTP status and English message. The app translates by code. */
export const refusals = {
  invalid: [400, 'Some fields are not valid'],
  signed_out: [401, 'Sign in to continue'],
  wrong_credentials: [401, 'Wrong email or password'],
  read_only: [402, 'The trial has ended. Data is read-only until the plan is active'],
  no_permission: [403, 'No permission'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  too_many: [429, 'Too many tries. Wait a while and try again'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot use its database right now. Try again shortly'],

  key_reused: [409, 'This request key was already used for another request'],
  card_refunded: [409, 'This card has been refunded'],
  card_expired: [409, 'This card has expired'],
  card_used_up: [409, 'This card has no uses left'],
  service_not_covered: [409, 'This card does not cover that service'],
  insufficient_balance: [409, 'Insufficient balance'],
  amount_changed: [409, 'The amount has changed'],
  repeat_charge: [409, 'The same charge was made in the last 10 minutes'],
  not_reversible: [409, 'This transaction cannot be reversed'],
  not_their_vehicle: [409, 'This card belongs to another customer'],
  not_top_up: [409, 'Only a stored-value product can top up a stored-value card'],
  balance_limit: [409, 'A card holds at most ¥1,000,000, and as much again in bonus'],

  plate_taken: [409, 'Another vehicle in this shop has that plate'],
  reader_busy: [429, 'The plate reader is busy. Try again, or type the plate'],
  name_taken: [409, 'That name is already in use'],

  email_taken: [409, 'That email already has an account'],
  bad_code: [409, 'That code is wrong, used or expired'],
  already_in_shop: [409, 'This account is already active in a shop'],
  owner_fixed: [409, 'The owner cannot be disabled or lose permissions'],
  shop_has_history: [409, 'A shop with transactions cannot be abandoned'],
  no_email_service: [409, 'This server cannot send email. Ask its operator for a reset code'],

  already_sent: [409, 'That message has been sent, or is on its way'],
  not_resendable: [409, 'Only the text of a redemption that still stands can be sent again'],
  texts_off: [409, 'Usage texts are turned off'],

  oa_not_bound: [409, 'No official account is bound'],
  oa_bad_credentials: [409, 'WeChat does not accept this AppID and secret'],
  oa_address_not_listed: [409, "This server's address is not on the account's IP allow-list"],
  oa_address_awaits_approval: [
    409,
    "The account's administrator must approve this server in WeChat",
  ],
  oa_not_permitted: [409, 'WeChat allows this only for a verified service account'],
  oa_quota_spent: [409, "The account has used up WeChat's quota for this. Try again later"],
  oa_not_following: [409, 'They no longer follow the account'],
  oa_no_template: [409, 'No template is set for this notice'],
  oa_bad_template: [409, "The template's ID or keywords do not match the account's"],
  oa_undelivered: [409, 'WeChat could not deliver it. They may have turned notices off'],
  oa_unreachable: [409, 'WeChat is busy or cannot be reached'],
  oa_no_answer: [409, 'WeChat did not answer'],
  oa_refused: [409, 'WeChat refused the request'],
  oa_no_recipients: [409, 'Nobody in these groups has linked their WeChat'],
  oa_one_recipient: [409, 'WeChat needs at least two recipients, and only one member is linked'],
  oa_monthly_limit: [
    409,
    'WeChat left out followers who have had four broadcasts this month, or who refuse them',
  ],
  oa_mass_rejected: [409, "WeChat's review did not pass this broadcast"],
  oa_missed: [409, 'The server was not running at that time, and it is now too late to send'],

  order_confirmed: [409, 'This order has already been confirmed, and its card issued'],
  order_cancelled: [409, 'This order has been cancelled'],
  product_gone: [409, 'This card product is no longer on sale'],
  customer_changed: [409, 'The plate has changed hands. Check who gets the card'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof refusals;

export interface RefusalDetails {
  fields?: FieldProblems;
  /** With `insufficient_balance`: how much the card lacks. */
  shortfallFen?: number;
  /** With `amount_changed`: the amount that is right now. */
  amountFen?: number;
  /** With `repeat_charge`: the charge that this one would repeat. */
  previous?: { createdAt: string; staffName: string };
  /** With `not_reversible`. */
  why?: 'kind' | 'reversed' | 'spent';
  /** With `too_many`. */
  retryAfterSeconds?: number;
  /** With an `oa_` code: WeChat's own number for the error. */
  errcode?: number;
  /** With `oa_address_not_listed`: this server's address as WeChat sees it. */
  serverAddress?: string;
}

export interface ErrorAnswer extends Omit<RefusalDetails, 'fields'> {
  code: RefusalCode;
  message: string;
  fields?: Record<string, Problem & { message: string }>;
}

/** A "no" with a reason, thrown by rules and routes. Any other error is a fault. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails = {},
    message: string = refusals[code][1],
  ) {
    super(message);
  }

  get status(): number {
    return refusals[this.code][0];
  }

  toAnswer(): ErrorAnswer {
    const { fields, ...details } = this.details;
    const answer = { code: this.code, message: this.message, ...details };
    if (!fields) return answer;
    const worded = Object.entries(fields).map(
      ([name, found]) => [name, { ...found, message: problemText(found) }] as const,
    );
    const message = worded.map(([name, found]) => `${name}: ${found.message}`).join('; ');
    return { ...answer, message, fields: Object.fromEntries(worded) };
  }
}

/** The row, or a 404. Another shop's row and an unknown one must look the same. */
export function found<T>(row: T | null | undefined): T {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}

export const invalidField = (name: string, code: ProblemCode): Refusal =>
  new Refusal('invalid', { fields: { [name]: { code } } });

/** The checked value, or a 400 that names each field's problem. */
export function valid<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const checked = check(schema, input);
  if (!checked.ok) throw new Refusal('invalid', { fields: checked.fields });
  return checked.value;
}
