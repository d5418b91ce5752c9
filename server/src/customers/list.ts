import type { CustomerRow, listCustomers } from '@carwash/core/api/customers';
import type { Page } from '@carwash/core/api/fields';
import type { Received } from '@carwash/core/api/route';
import { found } from '@carwash/core/refusals';
import { searchTerm } from '@carwash/core/search';
import { DAY_MS } from '@carwash/core/shop-time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { now, today } from '../clock';
import type { Db } from '../database/db';
import type { Tables } from '../database/tables';
import { page } from '../http/paging';
import { shopGroups } from './groups';

type Query = Received<typeof listCustomers>['query'];
type Condition = RawBuilder<unknown> | '' | undefined;

/** A page that these many rows do not fill is of something rare, which an index finds sooner. */
const NEWEST_TRIED = 3000;
/** A whole piece seldom fits many customers, and is the quickest thing to look up. */
const NEWEST_TRIED_FOR_PIECE = 500;
const PIECE_LENGTH = 4;

export const SEEN_AT = sql`coalesce(last_visit_at, created_at)`;

export const customerRows = (db: Db, among = sql`customers`) =>
  db
    .selectFrom(among.$castTo<Selectable<Tables['customers']>>().as('c'))
    .select(['id', 'seq', 'shopId', 'name', 'phone', 'oaOpenId', 'groupIds'])
    .select(['createdAt', 'lastVisitAt'])
    .select([
      sql<boolean>`oa_open_id is not null`.as('oaLinked'),
      sql<
        string[]
      >`array(select plate from vehicles where customer_id = c.id and not removed order by id)`.as(
        'plates',
      ),
      sql<number>`(select count(*) from cards where customer_id = c.id and status = 'active'
        and coalesce(expires_at >= ${today()}, true))`.as('cardCount'),
    ]);

const all = (...conditions: Condition[]) =>
  sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);

/** The entries of the `search_pieces` index that any customer who matches must have. */
function piecesOf(shopId: string, term: string): string {
  const letters = [...term];
  const quoted = (start: number) => {
    const piece = letters.slice(start, start + PIECE_LENGTH).join('');
    return `'${shopId.slice(-6)}${piece.replace(/['\\]/g, '$&$&')}'`;
  };
  if (letters.length < PIECE_LENGTH) return `${quoted(0)}:*`;
  return Array.from({ length: letters.length - PIECE_LENGTH + 1 }, (_, at) => quoted(at)).join('&');
}

function notSeenFor(days: number) {
  const since = new Date(now().getTime() - days * DAY_MS).toISOString();
  return sql`seen_on <= ${since.slice(0, 10)} and ${SEEN_AT} < ${since}`;
}

/**
 * Statistics over all shops say little about one shop, so the plan is fixed here: walk the newest
 * customers, and if that fills no page, start from the search and group indexes.
 */
export async function findCustomers(
  db: Db,
  shopId: string,
  query: Query,
): Promise<Page<CustomerRow>> {
  const { q = '', groupId, notSeenDays, limit, cursor } = query;
  if (groupId) found(await shopGroups(db, shopId).where('id', '=', groupId).executeTakeFirst());
  const term = searchTerm(q);
  const inRange = all(
    sql`shop_id = ${shopId}`,
    cursor && sql`seq < ${cursor}`,
    notSeenDays ? notSeenFor(notSeenDays) : undefined,
  );
  const inGroup = groupId && sql`group_ids @> ${[groupId]}`;
  // `strpos`, not `like`, so that `%` and `_` stay text.
  const matches = all(term && sql`strpos(search_text, ${term}) > 0`, inGroup);

  const pageAmong = (candidates: RawBuilder<unknown>, wanted: RawBuilder<unknown>) =>
    page(
      customerRows(
        db,
        sql`(select * from (${candidates}) as candidates
          where ${wanted} order by seq desc limit ${limit + 1})`,
      ),
      { limit },
    );

  const tried = term.length < PIECE_LENGTH ? NEWEST_TRIED : NEWEST_TRIED_FOR_PIECE;
  const newest = await pageAmong(
    sql`select * from customers where ${inRange} order by seq desc
      limit ${term || groupId ? Math.max(tried, limit + 1) : limit + 1}`,
    matches,
  );
  if (newest.nextCursor || !(term || groupId)) return newest;

  const hasPieces =
    term && sql`search_pieces(shop_id, search_text) @@ ${piecesOf(shopId, term)}::tsquery`;
  return pageAmong(
    sql`select * from customers where ${all(hasPieces, inGroup)} offset 0`,
    all(inRange, matches),
  );
}
