import { randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@carwash/core/shop-time';
import cookies from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import { clientOf, limitFailures } from '../../accounts/attempts';
import { now } from '../../clock';
import type { Context } from '../../context';
import { publicPath, type BoundAccount } from '../../official-account/account';
import { askWeChat } from '../../official-account/client';
import type { Buyer } from '../placing';

const LIFE_MS = { arriving: 10 * MINUTE_MS, visitor: DAY_MS };
const FAILED_ARRIVALS = { most: 60, windowMs: 10 * MINUTE_MS };

export interface Visitor extends Buyer {
  /** The page's forms carry it, and another site's cannot. */
  proof: string;
}

interface Kept {
  arriving: { state: string };
  visitor: Pick<Visitor, 'openId' | 'proof'>;
}

const unguessable = () => randomBytes(16).toString('hex');

export const pageUrl = (context: Context, shopId: string): string =>
  context.publicUrl() + publicPath(shopId, 'buy');

/** Who is at the page, told by WeChat's OAuth and then kept in a signed cookie. */
export function reception(context: Context, account: BoundAccount, reply: FastifyReply) {
  const { shopId, appId, secret } = account;
  const url = new URL(pageUrl(context, shopId));
  // A cookie is good for one purpose, one shop and one account.
  const keyFor = (name: keyof Kept) => `${context.secretKey} ${name} ${shopId} ${appId}`;

  function keep<Name extends keyof Kept>(name: Name, value: Kept[Name]) {
    const json = JSON.stringify({ ...value, until: now().getTime() + LIFE_MS[name] });
    const cookie = cookies.serialize(name, cookies.sign(json, keyFor(name)), {
      path: url.pathname,
      maxAge: LIFE_MS[name] / 1000,
      httpOnly: true,
      sameSite: 'lax',
      secure: url.protocol === 'https:',
    });
    reply.header('set-cookie', cookie);
  }

  function kept<Name extends keyof Kept>(name: Name): Kept[Name] | null {
    const signed = cookies.parse(reply.request.headers.cookie ?? '')[name] ?? '';
    const { value: json } = cookies.unsign(signed, keyFor(name));
    const value = json ? (JSON.parse(json) as Kept[Name] & { until: number }) : null;
    return value && value.until > now().getTime() ? value : null;
  }

  const known = kept('visitor');
  return {
    visitor: known && ({ ...known, shopId, appId } satisfies Visitor),

    /** Gives the address that asks WeChat. WeChat insists on this order of parameters. */
    sendToWeChat(): string {
      const state = unguessable();
      keep('arriving', { state });
      const query = new URLSearchParams({
        appid: appId,
        redirect_uri: `${url.href}/return`,
        response_type: 'code',
        scope: 'snsapi_base',
        state,
      });
      const { WECHAT_OAUTH_URL } = context.settings;
      return `${WECHAT_OAUTH_URL}/connect/oauth2/authorize?${query.toString()}#wechat_redirect`;
    },

    /** False unless this browser set out with that state. Throws a `Refusal` for a bad code. */
    async welcomeBack({ code, state }: { code: string; state: string }): Promise<boolean> {
      if (!code || kept('arriving')?.state !== state) return false;
      const query = { appid: appId, secret, code, grant_type: 'authorization_code' };
      const { openid } = await limitFailures(
        context.db,
        `buy-page ${clientOf(reply.request)}`,
        FAILED_ARRIVALS,
        () => askWeChat<{ openid?: string }>(context, '/sns/oauth2/access_token', { query }),
      );
      if (openid) keep('visitor', { openId: openid, proof: unguessable() });
      return Boolean(openid);
    },
  };
}
