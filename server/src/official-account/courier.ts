import { fitKeyword } from '@carwash/core/notices';
import type { NoticeKind } from '@carwash/core/official-account';
import type { Context } from '../context';
import type { Db } from '../database/db';
import { messageOf } from '../error-message';
import type { Claimed } from '../sms/outbox';
import type { Attempt, Courier } from '../sms/sender';
import { boundAccount } from './account';
import { callWeChat } from './client';
import { WeChatError } from './wechat-error';

async function openIdOf(db: Db, { shopId, customerId }: Claimed) {
  const linked = customerId
    ? db.selectFrom('customers').select('oaOpenId as openId').where('id', '=', customerId)
    : db
        .selectFrom('officialAccounts')
        .select('ownerOpenId as openId')
        .where('shopId', '=', shopId);
  return (await linked.executeTakeFirst())?.openId;
}

async function send(context: Context, notice: Claimed): Promise<Attempt> {
  const account = await boundAccount(context, notice.shopId);
  if (!account) return { sent: false, reason: 'oa_not_bound' };
  const template = account.templates[notice.template as NoticeKind];
  if (!template) return { sent: false, reason: 'oa_no_template' };
  const openId = await openIdOf(context.db, notice);
  if (!openId) return { sent: false, reason: 'oa_not_following' };

  const data = Object.entries(template.fields).map(
    ([field, keyword]) =>
      [keyword, { value: fitKeyword(keyword, notice.facts?.[field] ?? '') }] as const,
  );
  const { msgid } = await callWeChat<{ msgid?: string }>(
    context,
    account,
    'message/template/send',
    {
      touser: openId,
      template_id: template.id,
      client_msg_id: notice.id.replaceAll('-', ''),
      data: Object.fromEntries(data),
    },
  );
  return msgid ? { sent: true, remoteId: msgid } : { sent: false, reason: 'oa_no_answer' };
}

export const noticeCourier =
  (context: Context): Courier =>
  (notice) =>
    send(context, notice).catch((error: unknown) => {
      // Any other fault is the database's, from before WeChat was called.
      const { code, answer } =
        error instanceof WeChatError ? error : new WeChatError('oa_unreachable');
      const detail = answer.errcode ? `errcode ${answer.errcode}` : messageOf(error);
      return { sent: false, reason: code, tryLater: code === 'oa_unreachable', detail };
    });
