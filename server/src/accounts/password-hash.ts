import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** One of OWASP's settings for scrypt. Each hash names its own, so that this can rise later. */
const COST = { N: 2 ** 15, r: 8, p: 3 };
const KEY_BYTES = 32;

// NFKC, because a Chinese keyboard may type the same password in full-width letters.
const derive = (password: string, salt: string, cost: typeof COST) =>
  new Promise<Buffer>((resolve, reject) => {
    const options = { ...cost, maxmem: 256 * cost.N * cost.r };
    scrypt(password.normalize('NFKC'), salt, KEY_BYTES, options, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

const format = (salt: string, key: Buffer) =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return format(salt, await derive(password, salt, COST));
}

const NO_ACCOUNT = format('', Buffer.alloc(KEY_BYTES));

/** Takes as long without a stored hash, so that timing does not tell which emails exist. */
export async function passwordMatches(password: string, stored = NO_ACCOUNT): Promise<boolean> {
  const [, N, r, p, salt = '', key = ''] = stored.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
