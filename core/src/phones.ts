import { may, type Membership } from './permissions';

/** ASCII, without separators, and without the country code on a mainland number. */
export function normalisePhone(typed: string): string {
  const compact = typed.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}()]/gu, '');
  return compact
    .replace(/^(?:\+|00)?86(?=1[3-9]\d{9}$)/, '')
    .replace(/^(?:\+|00)860?/, '0')
    .replace(/^00/, '+');
}

export const isPhone = (phone: string): boolean => /^\+?\d{7,15}$/.test(phone);

export const isMainlandMobile = (phone: string): boolean => /^1[3-9]\d{9}$/.test(phone);

/** `138****8000`. A short number keeps fewer digits, so that at least four are hidden. */
export function maskPhone(phone: string): string {
  const head = Math.min(3, Math.max(0, phone.length - 8));
  const tail = Math.min(4, phone.length - 4);
  return `${phone.slice(0, head)}****${phone.slice(-tail)}`;
}

/** A member's phone as this staff member may see it. */
export const phoneShownTo = (member: Membership, phone: string | null): string | null =>
  phone === null || may(member, 'customers') ? phone : maskPhone(phone);
