import { DAY_MS } from './shop-time';

export const plans = ['trial', 'active', 'expired'] as const;
export type Plan = (typeof plans)[number];

export const TRIAL_DAYS = 14;
export const TRIAL_LOW_DAYS = 3;

interface Subscription {
  plan: Plan;
  trialEndsAt: string;
}

/** A trial ends by the clock, so the stored plan alone never decides. */
export const currentPlan = ({ plan, trialEndsAt }: Subscription, now: Date): Plan =>
  plan === 'trial' && now.getTime() >= Date.parse(trialEndsAt) ? 'expired' : plan;

/** Rounded up. Null once the plan is active. */
export function trialDaysLeft(shop: Subscription, now: Date): number | null {
  const plan = currentPlan(shop, now);
  if (plan === 'active') return null;
  return plan === 'expired'
    ? 0
    : Math.ceil((Date.parse(shop.trialEndsAt) - now.getTime()) / DAY_MS);
}
