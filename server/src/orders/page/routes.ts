import { id } from '@carwash/core/api/fields';
import * as routes from '@carwash/core/api/buy-page';
import { check } from '@carwash/core/problems';
import { Refusal } from '@carwash/core/refusals';
import { HOUR_MS } from '@carwash/core/shop-time';
import { countAttempt } from '../../accounts/attempts';
import { isTrading } from '../../accounts/trading';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { place, withdraw } from '../placing';
import { beginVisit } from './visit';

const ORDERS_PER_VISITOR = { most: 30, windowMs: HOUR_MS };

/** A customer gets a refusal as a page, never as JSON. */
function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export function pageRoutes(api: Api, context: Context): void {
  const { db, log } = context;

  api.on(routes.showBuyPage, async ({ params, query, reply }) => {
    const { door, show, turnAway, goTo } = await beginVisit(context, params.shopId, reply);
    if (!door) return turnAway('closed');
    return door.visitor ? show(door.visitor, query) : goTo(door.sendToWeChat());
  });

  api.on(routes.returnToBuyPage, async ({ params: { shopId }, query, reply }) => {
    const { door, turnAway, goTo } = await beginVisit(context, shopId, reply);
    if (!door) return turnAway('closed');
    const outcome = await door.welcomeBack(query).catch(refusalOf);
    // Going back in the browser brings a spent code, from a visitor who is already known.
    if (outcome === true || door.visitor) return goTo();
    if (outcome === false) return turnAway('unidentified');
    log.warn({ shopId, code: outcome.code, ...outcome.details }, 'a visitor was not identified');
    return turnAway(outcome.code === 'too_many' ? 'tooOften' : 'unidentified');
  });

  api.on(routes.placeOrder, async ({ params: { shopId }, body: { proof, ...typed }, reply }) => {
    const { door, show, turnAway, goTo, url } = await beginVisit(context, shopId, reply);
    if (!door) return turnAway('closed');
    const { visitor } = door;
    if (visitor?.proof !== proof) return turnAway('expired');
    const terms = check(routes.orderTerms, typed);
    if (!terms.ok) return show(visitor, { typed, problems: terms.fields });
    const bucket = `orders ${shopId} ${visitor.openId}`;
    if (await countAttempt(db, bucket, ORDERS_PER_VISITOR).catch(refusalOf)) {
      return show(visitor, { typed, refused: 'tooOften' });
    }
    const placing = await place(db, visitor, terms.value);
    if ('orderId' in placing) return goTo(`${url}?placed=${placing.orderId}`);
    return placing.refused === 'offSale'
      ? show(visitor, { typed, problems: { productId: { code: 'invalid' } } })
      : show(visitor, { typed, refused: placing.refused });
  });

  api.on(routes.withdrawOrder, async ({ params: { shopId }, body, reply }) => {
    const { door, turnAway, goTo } = await beginVisit(context, shopId, reply);
    if (!door || !(await isTrading(db, shopId))) return turnAway('closed');
    if (door.visitor?.proof !== body.proof) return turnAway('expired');
    const orderId = id.safeParse(body.orderId).data;
    if (orderId) await withdraw(db, door.visitor, orderId);
    return goTo();
  });
}
