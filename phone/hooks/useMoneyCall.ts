import { useEffect, useRef, useState } from 'react';
import type { Failure } from '@/services/failures';
import { newRequestKey } from '@/services/request-key';
import { findOut, sendOnce, type Verdict } from '@/services/settle';

/** Makes the request. It is called again unchanged to learn a lost answer. */
export type SendMoney<Result> = (
  options: { key: string; timeoutMs?: number },
  allowRepeat: boolean,
) => Promise<Result>;

type Phase = Verdict<unknown>['phase'] | 'ready' | 'sending' | 'checking';

export interface MoneyCall<Result = unknown> {
  phase: Phase;
  /** Why nothing was written. */
  failure: Failure | null;
  busy: boolean;
  /** Money has moved or may have, so the request must not change. */
  locked: boolean;
  /** Money may have moved and only this key can tell. Pass it to the `Screen` or `Sheet`. */
  unsettled: boolean;
  run: (send: SendMoney<Result>) => Promise<void>;
  chargeAgain: () => Promise<void>;
  checkAgain: () => Promise<void>;
  dismiss: () => void;
}

/** One confirm step that moves money at most once. Show its state with `MoneyStatus`. */
export function useMoneyCall<Result>(onSettled: (result: Result) => void): MoneyCall<Result> {
  const [key] = useState(newRequestKey);
  const [state, setState] = useState<{ phase: Phase; failure?: Failure }>({ phase: 'ready' });
  const last = useRef<{ send: SendMoney<Result>; allowRepeat: boolean }>(null);
  // Two quick taps can both land before the button is drawn as busy.
  const phaseNow = useRef<Phase>('ready');
  const shown = useRef(true);

  useEffect(() => {
    shown.current = true;
    return () => {
      shown.current = false;
    };
  }, []);

  function enter(next: typeof state) {
    phaseNow.current = next.phase;
    setState(next);
  }

  async function pursue(from: 'sending' | 'checking') {
    if (!last.current) return;
    const { send, allowRepeat } = last.current;
    const attempt = (timeoutMs?: number) => send({ key, timeoutMs }, allowRepeat);
    enter({ phase: from });
    let verdict = from === 'sending' ? await sendOnce(attempt) : null;
    if (!verdict || verdict.phase === 'unknown') {
      enter({ phase: 'checking' });
      verdict = await findOut(attempt, () => shown.current);
    }
    enter(verdict);
    if (verdict.phase === 'settled' && shown.current) onSettled(verdict.result);
  }

  async function start(send: SendMoney<Result> | undefined, allowRepeat: boolean) {
    if (!send || !isOpen(phaseNow.current)) return;
    last.current = { send, allowRepeat };
    await pursue('sending');
  }

  const locked = !isOpen(state.phase);
  return {
    phase: state.phase,
    failure: state.failure ?? null,
    busy: locked && state.phase !== 'unknown',
    locked,
    unsettled: locked && state.phase !== 'settled',
    run: (send) => start(send, false),
    chargeAgain: () => start(last.current?.send, true),
    async checkAgain() {
      if (phaseNow.current === 'unknown') await pursue('checking');
    },
    dismiss() {
      if (phaseNow.current === 'refused') enter({ phase: 'ready' });
    },
  };
}

const isOpen = (phase: Phase) => phase === 'ready' || phase === 'refused';
