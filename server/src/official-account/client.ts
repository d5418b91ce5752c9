import { MINUTE_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import type { Context } from '../context';
import { ANSWER_TIMEOUT_MS } from '../sms/gateway';
import type { BoundAccount } from './account';
import { errorFor, WeChatError, type WeChatAnswer } from './wechat-error';

type Credentials = Pick<BoundAccount, 'shopId' | 'appId' | 'secret'>;

interface Token {
  value: string;
  secret: string;
  goodUntil: number;
}

const TOKEN_TIMEOUT_MS = 4000;
const STALE_TOKEN = [40001, 40014, 42001];
const NEVER_LEFT = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH'];

const readAnswer = (json: string) =>
  JSON.parse(json.replace(/("msg_?(?:data_)?id"\s*:\s*)(\d+)/g, '$1"$2"')) as WeChatAnswer;

/** One request with no access token: a POST of `body`, or else a GET. Throws `WeChatError`. */
export async function askWeChat<T = WeChatAnswer>(
  { settings }: Context,
  path: string,
  { query, body, signal }: { query?: Record<string, string>; body?: object; signal?: AbortSignal },
): Promise<T> {
  let answer: WeChatAnswer;
  try {
    const search = query ? `?${new URLSearchParams(query).toString()}` : '';
    const response = await fetch(settings.WECHAT_API_URL + path + search, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json' },
      redirect: 'error',
      signal: signal ?? AbortSignal.timeout(ANSWER_TIMEOUT_MS),
    });
    answer = { ...readAnswer(await response.text()) };
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
  } catch (error) {
    const { code = '' } = ((error as Error).cause ?? {}) as NodeJS.ErrnoException;
    throw new WeChatError(NEVER_LEFT.includes(code) ? 'oa_unreachable' : 'oa_no_answer');
  }
  if (answer.errcode) throw errorFor(answer);
  return answer as T;
}

/** Every process gets the same token from `stable_token`, so none spoils another's. */
export async function fetchToken(context: Context, { appId, secret }: Credentials): Promise<Token> {
  const granted = await askWeChat<{ access_token?: string; expires_in: number }>(
    context,
    '/cgi-bin/stable_token',
    {
      body: { grant_type: 'client_credential', appid: appId, secret },
      signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS),
    },
  ).catch((error: WeChatError) => {
    // The call that wanted the token has not left.
    throw error.code === 'oa_no_answer' ? new WeChatError('oa_unreachable') : error;
  });
  if (!granted.access_token) throw new WeChatError('oa_refused');
  const goodUntil = now().getTime() + granted.expires_in * 1000 - MINUTE_MS;
  return { value: granted.access_token, secret, goodUntil };
}

const tokens = new Map<string, Promise<Token>>();

/** Calls that need a new token at the same time share one request. */
async function tokenFor(context: Context, account: Credentials, stale?: Token): Promise<Token> {
  const key = `${account.shopId} ${account.appId}`;
  const kept = tokens.get(key);
  if (kept) {
    const token = await kept;
    const isGood = token.secret === account.secret && token.goodUntil > now().getTime();
    if (isGood && token !== stale) return token;
  }
  const newer = tokens.get(key);
  if (newer && newer !== kept) return newer;
  const asked = fetchToken(context, account);
  tokens.set(key, asked);
  asked.catch(() => tokens.delete(key));
  return asked;
}

/** Calls a path under `/cgi-bin/` as the shop's account. A stale token is refreshed once. */
export async function callWeChat<T = WeChatAnswer>(
  context: Context,
  account: Credentials,
  path: string,
  body?: object,
): Promise<T> {
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  const ask = ({ value }: Token) =>
    askWeChat<T>(context, `/cgi-bin/${path}`, { query: { access_token: value }, body, signal });
  const token = await tokenFor(context, account);
  return ask(token).catch(async (error: WeChatError) => {
    if (!STALE_TOKEN.includes(error.answer.errcode ?? 0)) throw error;
    return ask(await tokenFor(context, account, token));
  });
}
