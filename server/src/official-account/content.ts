import {
  editOfficialAccount,
  publishMenu,
  type MenuButton,
} from '@carwash/core/api/official-account';
import { recordEdit } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { describeAccount, publicPath, requireAccount } from './account';
import { callWeChat } from './client';

function inWeChatsForm(button: MenuButton, buyUrl: string): object {
  const { name } = button;
  return button.kind === 'group'
    ? { name, sub_button: button.buttons.map((each) => inWeChatsForm(each, buyUrl)) }
    : { type: 'view', name, url: button.kind === 'buy' ? buyUrl : button.url };
}

const inOneLine = (menu: MenuButton[]): string =>
  menu
    .map((button) => {
      if (button.kind === 'group') return `${button.name} (${inOneLine(button.buttons)})`;
      return button.kind === 'link' ? `${button.name} ${button.url}` : button.name;
    })
    .join(', ');

/** Holds the shop's row, as binding and unbinding do, until the transaction ends. */
async function lockContent(trx: Db, shopId: string) {
  const shop = trx.selectFrom('shops').select('reminderLeadDays').where('id', '=', shopId);
  const { reminderLeadDays } = await shop.forNoKeyUpdate().executeTakeFirstOrThrow();
  const account = await trx
    .selectFrom('officialAccounts')
    .select(['welcomeText', 'menu'])
    .where('shopId', '=', shopId)
    .executeTakeFirst();
  return {
    reminderLeadDays,
    welcomeText: account?.welcomeText,
    menu: inOneLine(account?.menu ?? []),
  };
}

const accountOf = (trx: Db, shopId: string) =>
  trx.updateTable('officialAccounts').where('shopId', '=', shopId);

const EDITED = { action: 'account_edited' };

export function contentRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.on(editOfficialAccount, async ({ caller: { shop, staff }, body }) => {
    const { welcomeText, reminderLeadDays } = body;
    if (welcomeText !== undefined) await requireAccount(context, shop.id);
    await db.transaction().execute(async (trx) => {
      await recordEdit(trx, staff, EDITED, await lockContent(trx, shop.id), body);
      if (welcomeText !== undefined) await accountOf(trx, shop.id).set({ welcomeText }).execute();
      if (reminderLeadDays !== undefined) {
        await trx
          .updateTable('shops')
          .set({ reminderLeadDays })
          .where('id', '=', shop.id)
          .execute();
      }
    });
    return describeAccount(context, shop.id);
  });

  api.on(publishMenu, async ({ caller: { shop, staff }, body: { menu } }) => {
    const account = await requireAccount(context, shop.id);
    const buyUrl = context.publicUrl() + publicPath(shop.id, 'buy');
    const button = menu.map((each) => inWeChatsForm(each, buyUrl));
    if (menu.length > 0) await callWeChat(context, account, 'menu/create', { button });
    else await callWeChat(context, account, 'menu/delete');
    await db.transaction().execute(async (trx) => {
      const was = await lockContent(trx, shop.id);
      await recordEdit(trx, staff, EDITED, was, { menu: inOneLine(menu) });
      await accountOf(trx, shop.id)
        .set({ menu: JSON.stringify(menu) })
        .execute();
    });
    return describeAccount(context, shop.id);
  });
}
