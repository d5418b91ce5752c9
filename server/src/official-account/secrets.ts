import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

export interface Secrets {
  secret: string;
  callbackToken: string;
  aesKey: string;
}

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** A key for each shop, so that a sealed value opens in no other shop's row. */
const keyFor = (secretKey: string, shopId: string) =>
  createHmac('sha256', secretKey).update(`official-account:${shopId}`).digest();

export function seal(secretKey: string, shopId: string, secrets: Secrets): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyFor(secretKey, shopId), iv);
  const body = Buffer.concat([cipher.update(JSON.stringify(secrets)), cipher.final()]);
  return Buffer.concat([iv, body, cipher.getAuthTag()]).toString('base64');
}

export function unseal(secretKey: string, shopId: string, sealed: string): Secrets {
  const bytes = Buffer.from(sealed, 'base64');
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = createDecipheriv('aes-256-gcm', keyFor(secretKey, shopId), iv);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const body = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
  return JSON.parse(Buffer.concat(body).toString()) as Secrets;
}
