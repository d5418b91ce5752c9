import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http(s) address' });
const baseUrl = httpUrl.transform((url) => url.replace(/\/+$/, ''));
const notPort = 'must be a number from 0 to 65535';

/** Fastify would take a count of hops, such as `1`, for the address 0.0.0.1. */
const isProxy = (entry: string) =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/.*/, '')) > 0;
const proxies = z
  .string()
  .refine(
    (list) => list.split(/\s*,\s*/).every(isProxy),
    'must be "loopback", IP addresses or ranges, separated by commas',
  );

const variables = z
  .object({
    PORT: z.coerce.number(notPort).int(notPort).min(0, notPort).max(65_535, notPort).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('carwash-data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SECRET_KEY: z.string().min(32, 'needs 32 characters or more').optional(),
    TRUST_PROXY: proxies.default('loopback'),
    PUBLIC_URL: baseUrl.optional(),
    SMS_GATEWAY_URL: httpUrl.optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) address' }).optional(),
    MAIL_FROM: z.string().optional(),
    WECHAT_API_URL: baseUrl.default('https://api.weixin.qq.com'),
    WECHAT_OAUTH_URL: baseUrl.default('https://open.weixin.qq.com'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((set) => !set.DATABASE_URL || set.SECRET_KEY, {
    path: ['SECRET_KEY'],
    error: 'is required with DATABASE_URL, 32 characters or more',
  });

type Environment = Record<string, string | undefined>;
export type Settings = z.output<typeof variables>;

/** Reads the environment. Outer spaces are dropped, and a blank variable counts as unset. */
export function readSettings(environment: Environment, defaults: Environment = {}): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = variables.safeParse({ ...defaults, ...Object.fromEntries(given) });
  if (!result.success) {
    const faults = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(faults.join('; '));
  }
  return { ...result.data, DATA_DIR: path.resolve(result.data.DATA_DIR) };
}
