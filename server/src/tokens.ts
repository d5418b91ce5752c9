import { hash, randomInt, timingSafeEqual } from 'node:crypto';

/** Tokens and codes are long and random, so a fast hash protects them. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** Takes as long however much of `given` is right. */
export function matchesSecret(given: string, right: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(right)];
  return a.length === b.length && timingSafeEqual(a, b);
}

/** Without 0, 1, I, L, O and U, which are misread or misheard. Twenty of these hold 98 bits. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const letters = (length: number) =>
  Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** A code that people read aloud and type, in groups joined by dashes. */
export const newTypedCode = (groupLength: 4 | 5): string =>
  Array.from({ length: 20 / groupLength }, () => letters(groupLength)).join('-');

/** The same whatever the letter case, width and separators. */
export const hashTypedCode = (typed: string): string =>
  hashToken(
    typed
      .normalize('NFKC')
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, ''),
  );
