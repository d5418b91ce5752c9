export interface OutgoingText {
  to: string;
  text: string;
  /** Where the outcome is reported later, with `?status=` added. */
  reportUrl: string;
}

/** Only after `try_later` is it certain that the text did not leave and might yet. */
export interface Submission {
  result: 'accepted' | 'refused' | 'try_later' | 'no_answer';
  /** For the operator's log. It names no number and no password. */
  detail: string;
}

/** All that the sender needs of an SMS gateway. `submit` never rejects. */
export interface Gateway {
  submit(text: OutgoingText): Promise<Submission>;
}

export const ANSWER_TIMEOUT_MS = 10_000;
