// WeChat's safe mode: how events and replies are signed, encrypted and written as XML.
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import { matchesSecret } from '../tokens';

interface Keys {
  appId: string;
  callbackToken: string;
  aesKey: string;
}

/** The elements of one message. Every value is text, so long ids stay whole. */
export type Elements = Partial<Record<string, string>>;

const BLOCK_BYTES = 32;
const RANDOM_BYTES = 16;
const HEAD_BYTES = RANDOM_BYTES + 4;

export const sign = (...parts: string[]): string =>
  createHash('sha1').update(parts.sort().join('')).digest('hex');

export const isSigned = (signature: string, ...parts: string[]): boolean =>
  matchesSecret(signature, sign(...parts));

function keyAndIv(aesKey: string) {
  const key = Buffer.from(`${aesKey}=`, 'base64');
  return [key, key.subarray(0, 16)] as const;
}

export function encrypt(
  { appId, aesKey }: Keys,
  message: string,
  random = randomBytes(RANDOM_BYTES),
): string {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(Buffer.byteLength(message));
  const plain = Buffer.concat([random, length, Buffer.from(message + appId)]);
  const padding = BLOCK_BYTES - (plain.length % BLOCK_BYTES);
  return createCipheriv('aes-256-cbc', ...keyAndIv(aesKey))
    .setAutoPadding(false)
    .update(Buffer.concat([plain, Buffer.alloc(padding, padding)]))
    .toString('base64');
}

/** Null unless it was encrypted with this key for this account. */
export function decrypt({ appId, aesKey }: Keys, encrypted: string): string | null {
  const padded = createDecipheriv('aes-256-cbc', ...keyAndIv(aesKey))
    .setAutoPadding(false)
    .update(Buffer.from(encrypted, 'base64'));
  const plain = padded.subarray(0, -(padded.at(-1) ?? 0));
  if (plain.length < HEAD_BYTES) return null;
  const end = HEAD_BYTES + plain.readUInt32BE(RANDOM_BYTES);
  return plain.subarray(end).toString() === appId ? plain.toString('utf8', HEAD_BYTES, end) : null;
}

const parser = new XMLParser({ parseTagValue: false, processEntities: false });

/** Nested elements are left out, and anything that is not such a message has none. */
export function readXml(xml: string): Elements {
  try {
    const { xml: root = {} } = parser.parse(xml) as { xml?: object };
    const isText = (value: unknown) => typeof value === 'string' && !value.includes('\0');
    return Object.fromEntries(Object.entries(root).filter(([, value]) => isText(value)));
  } catch {
    return {};
  }
}

export function writeXml(elements: Record<string, string | number>): string {
  const written = Object.entries(elements).map(([name, value]) => {
    const text =
      typeof value === 'number'
        ? value
        : `<![CDATA[${value.replaceAll(']]>', ']]]]><![CDATA[>')}]]>`;
    return `<${name}>${text}</${name}>`;
  });
  return `<xml>${written.join('')}</xml>`;
}

export function wrap(keys: Keys, elements: Record<string, string | number>, seconds: number) {
  const Encrypt = encrypt(keys, writeXml(elements));
  const Nonce = randomBytes(8).toString('hex');
  const MsgSignature = sign(keys.callbackToken, String(seconds), Nonce, Encrypt);
  return { Encrypt, MsgSignature, TimeStamp: seconds, Nonce };
}

/** The message inside, or null if its signature, key or account is wrong. */
export function unwrap(keys: Keys, envelope: Elements): Elements | null {
  const { Encrypt = '', MsgSignature = '', TimeStamp = '', Nonce = '' } = envelope;
  if (!isSigned(MsgSignature, keys.callbackToken, TimeStamp, Nonce, Encrypt)) return null;
  const message = decrypt(keys, Encrypt);
  return message === null ? null : readXml(message);
}
