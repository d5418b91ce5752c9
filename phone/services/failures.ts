import type { Problem } from '@carwash/core/problems';
import type { ErrorAnswer, RefusalCode } from '@carwash/core/refusals';
import { toast } from 'sonner-native';
import { i18n } from '@/locales';
import { en } from '@/locales/errors';

/**
 * Besides the server's refusals: `offline` means that nothing was sent, `no_answer` that the
 * request left and may have taken effect, `not_saved` that the server is out of reach and the
 * saved customer list lacks the plate, and `unexpected` is a fault in the app itself.
 */
export type FailureCode = RefusalCode | 'offline' | 'no_answer' | 'not_saved' | 'unexpected';

export interface Failure extends Omit<ErrorAnswer, 'code'> {
  code: FailureCode;
  /** Present when the server answered. */
  status?: number;
}

export const failureOf = (code: FailureCode): Failure => ({ code, message: en.failures[code] });

export const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' && error !== null && 'code' in error && 'message' in error;

export const asFailure = (error: unknown): Failure =>
  isFailure(error) ? error : failureOf('unexpected');

/** A newer server may refuse with a code that this app lacks, so its own message is the default. */
export function failureText(error: unknown): string {
  const { code, message } = asFailure(error);
  return i18n.t(`errors.failures.${code}`, { defaultValue: message });
}

export const problemWording = ({ code, limit }: Problem): string =>
  i18n.t(`errors.problems.${code}`, { limit });

export function toastFailure(error: unknown): void {
  const text = failureText(error);
  toast.error(text, { id: text });
}

/** The server said neither yes nor no. */
export function isOutOfReach(error: unknown): boolean {
  const { code, status = 0 } = asFailure(error);
  return code === 'offline' || code === 'no_answer' || status >= 500;
}
