import type { Staff, User } from '@carwash/core/api/accounts';
import { currentPlan, type Plan } from '@carwash/core/plan';
import { Refusal } from '@carwash/core/refusals';
import { DAY_MS, MINUTE_MS } from '@carwash/core/shop-time';
import { now } from '../clock';
import { batched, batchStatement } from '../database/batched';
import type { Db } from '../database/db';
import { isDatabaseUnavailable } from '../database/errors';
import { hashToken } from '../tokens';

export const TOKEN_LIFE_MS = 30 * DAY_MS;

export interface CallerShop {
  id: string;
  name: string;
  /** As of this call. */
  plan: Plan;
  trialEndsAt: string;
}

/** Someone signed in. `staff` is their active record, or else the last that they had. */
export interface Account {
  tokenHash: string;
  user: User;
  staff: Staff | null;
  shop: CallerShop | null;
}

export interface Member extends Account {
  staff: Staff;
  shop: CallerShop;
}

const readSessions = batchStatement<Account & { lastUsedAt: string }>(
  'sessions',
  `select s.token_hash, s.last_used_at, m.staff, m.shop,
     (select json_build_object('id', id, 'email', email, 'name', name)
      from users where id = s.user_id) as "user"
   from json_array_elements_text($1) as asked (token_hash)
   cross join lateral (select * from sessions where token_hash = asked.token_hash limit 1) s
   left join lateral (
     select json_build_object('id', id, 'shopId', shop_id, 'userId', user_id, 'name', name,
              'role', role, 'permissions', permissions, 'active', active) as staff,
       (select json_build_object('id', id, 'name', name, 'plan', plan, 'trialEndsAt', trial_ends_at)
        from shops where id = staff.shop_id) as shop
     from staff where user_id = s.user_id order by active desc, joined_at desc limit 1
   ) m on true
   limit $2`,
);

/** Resolves a bearer header afresh on every call, so a change of permissions applies at once. */
export function createAuthenticator(db: Db) {
  const findSession = batched(db, async (hashes: readonly string[]) => {
    const sessions = await readSessions(db, hashes);
    return hashes.map((hash) => sessions.find((session) => session.tokenHash === hash));
  });

  return async (authorization: string | undefined): Promise<Account> => {
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    const session = token && (await findSession(hashToken(token)));
    if (!session) throw new Refusal('signed_out');
    const { tokenHash, user, staff, shop } = session;
    const at = now();
    const idleMs = at.getTime() - Date.parse(session.lastUsedAt);
    if (idleMs > TOKEN_LIFE_MS) throw new Refusal('signed_out');
    if (idleMs > MINUTE_MS) {
      await db
        .updateTable('sessions')
        .set({ lastUsedAt: at })
        .where('tokenHash', '=', tokenHash)
        .execute()
        .catch((error: unknown) => {
          // A full disk must not stop lookups.
          if (!isDatabaseUnavailable(error)) throw error;
        });
    }
    return { tokenHash, user, staff, shop: shop && { ...shop, plan: currentPlan(shop, at) } };
  };
}
