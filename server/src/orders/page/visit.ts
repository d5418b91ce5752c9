import type { OrderTerms } from '@carwash/core/api/buy-page';
import type { FieldProblems } from '@carwash/core/problems';
import { found } from '@carwash/core/refusals';
import type { FastifyReply } from 'fastify';
import { isTrading } from '../../accounts/trading';
import type { Context } from '../../context';
import { bannerPathOf, boundAccount } from '../../official-account/account';
import { latestOrdersOf, selfBuyProducts } from '../placing';
import type { Markup } from './html';
import { framed, notice, openAgain, orderForm, ownOrders, PAGE_HEADERS } from './view';
import { pageUrl, reception, type Visitor } from './visitor';
import { wordsFor, type Words } from './words';

const MOST_PRODUCTS = 100;

type Refused = keyof Words['refusals'];

const statusOf: Record<Refused, number> = {
  closed: 409,
  tooManyOpen: 409,
  tooOften: 429,
  unidentified: 401,
  expired: 401,
};

interface Shown {
  /** The order that has just been placed. */
  placed?: string;
  typed?: OrderTerms;
  problems?: FieldProblems;
  refused?: Refused;
}

/** One request to a shop's page, and the ways to answer it. */
export async function beginVisit(context: Context, shopId: string, reply: FastifyReply) {
  const { db } = context;
  const shop = found(
    await db.selectFrom('shops').select('name').where('id', '=', shopId).executeTakeFirst(),
  );
  const account = await boundAccount(context, shopId);
  const bannerPath = await bannerPathOf(db, shopId);
  const words = wordsFor(reply.request.headers['accept-language']);
  const front = {
    words,
    shopName: shop.name,
    bannerUrl: bannerPath && context.publicUrl() + bannerPath,
    url: pageUrl(context, shopId),
  };

  async function send(status: number, contents: Markup[]) {
    await reply.code(status).headers(PAGE_HEADERS).send(framed(front, contents));
  }

  async function show(visitor: Visitor, { placed, typed, problems, refused }: Shown) {
    const orders = await latestOrdersOf(db, visitor);
    const status = refused ? statusOf[refused] : problems ? 400 : 200;
    if (refused === 'closed' || !(await isTrading(db, shopId))) {
      const closed = notice('pending', words.refusals.closed);
      return send(status, [closed, ownOrders(front, orders, null)]);
    }
    const [latest] = orders;
    const form = orderForm(front, {
      proof: visitor.proof,
      products: await selfBuyProducts(db, shopId).orderBy('seq').limit(MOST_PRODUCTS).execute(),
      typed: typed ?? { productId: '', plate: latest?.plate ?? '', phone: latest?.phone ?? '' },
      problems: problems ?? {},
    });
    const own = ownOrders(front, orders, visitor.proof);
    const isPlaced = orders.some((order) => order.id === placed && order.status === 'pending');
    return send(status, [
      ...(isPlaced ? [notice('confirmed', words.placed)] : []),
      ...(refused ? [notice('refused', words.refusals[refused])] : []),
      ...(latest?.status === 'pending' && !typed ? [own, form] : [form, own]),
    ]);
  }

  return {
    /** Null while the shop has no official account. */
    door: account && reception(context, account, reply),
    show,
    turnAway: (why: Refused) =>
      send(statusOf[why], [notice('refused', words.refusals[why]), openAgain(front)]),
    async goTo(url = front.url) {
      await reply.redirect(url, 303);
    },
    url: front.url,
  };
}
