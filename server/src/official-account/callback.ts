import { checkCallback, receiveCallback } from '@carwash/core/api/wechat';
import { found, Refusal } from '@carwash/core/refusals';
import { now } from '../clock';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { hashToken } from '../tokens';
import { boundAccount } from './account';
import { isSigned, readXml, unwrap, wrap, writeXml, type Elements } from './envelope';
import { eventHandlers } from './events';
import { noteOutcome } from './undelivered';

/** The ids and codes that are read are short, and an index cannot hold a long one. */
const MAX_ELEMENT_LENGTH = 256;
const withoutLongElements = (event: Elements): Elements =>
  Object.fromEntries(
    Object.entries(event).filter(([, text = '']) => text.length <= MAX_ELEMENT_LENGTH),
  );

/** WeChat repeats an event that it thinks unanswered. The record and the effect commit together. */
async function actOnce(db: Db, shopId: string, event: Elements) {
  const { FromUserName, CreateTime, Event = '', EventKey, MsgID } = event;
  // One comes for every notice, and a repeat changes nothing, so these leave no record.
  if (Event === 'TEMPLATESENDJOBFINISH') return noteOutcome(db, shopId, event);
  const handle = eventHandlers.get(Event);
  if (!handle) return;
  const digest = hashToken(JSON.stringify([FromUserName, CreateTime, Event, EventKey, MsgID]));
  return db.transaction().execute(async (trx) => {
    const first = await trx
      .insertInto('oaEvents')
      .values({ shopId, digest })
      .onConflict((conflict) => conflict.doNothing())
      .returning('digest')
      .executeTakeFirst();
    return first && handle(trx, shopId, event);
  });
}

export function callbackRoutes(api: Api, context: Context): void {
  api.on(checkCallback, async ({ params, query, reply }) => {
    const { callbackToken } = found(await boundAccount(context, params.shopId));
    if (!isSigned(query.signature, callbackToken, query.timestamp, query.nonce)) {
      throw new Refusal('no_permission');
    }
    await reply.type('text/plain').header('x-content-type-options', 'nosniff').send(query.echostr);
  });

  // Plain mode signs the address but not the body, so only encrypted events are believed.
  api.on(receiveCallback, async ({ params: { shopId }, query, request, reply }) => {
    const account = found(await boundAccount(context, shopId));
    const event = unwrap(account, {
      Encrypt: readXml(typeof request.body === 'string' ? request.body : '').Encrypt,
      MsgSignature: query.msg_signature,
      TimeStamp: query.timestamp,
      Nonce: query.nonce,
    });
    if (!event) throw new Refusal('no_permission');
    const text = await actOnce(context.db, shopId, withoutLongElements(event));
    if (!text) return void (await reply.type('text/plain').send('success'));
    const seconds = Math.floor(now().getTime() / 1000);
    const answer = {
      ToUserName: event.FromUserName ?? '',
      FromUserName: event.ToUserName ?? '',
      CreateTime: seconds,
      MsgType: 'text',
      Content: text,
    };
    await reply.type('text/xml').send(writeXml(wrap(account, answer, seconds)));
  });
}
