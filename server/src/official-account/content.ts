import {
  editOfficialAccount,
  publishMenu,
  type MenuButton,
} from '@carwash/core/api/official-account';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { describeAccount, publicPath, requireAccount } from './account';
import { callWeChat } from './client';

function inWeChatsForm(button: MenuButton, buyUrl: string): object {
  const { name } = button;
  return button.kind === 'group'
    ? { name, sub_button: button.buttons.map((each) => inWeChatsForm(each, buyUrl)) }
    : { type: 'view', name, url: button.kind === 'buy' ? buyUrl : button.url };
}

export function contentRoutes(api: Api, context: Context): void {
  const { db } = context;
  const accountOf = (shopId: string) =>
    db.updateTable('officialAccounts').where('shopId', '=', shopId);

  api.on(editOfficialAccount, async ({ caller: { shop }, body }) => {
    const { welcomeText, reminderLeadDays } = body;
    if (welcomeText !== undefined) {
      await requireAccount(context, shop.id);
      await accountOf(shop.id).set({ welcomeText }).execute();
    }
    if (reminderLeadDays !== undefined) {
      await db.updateTable('shops').set({ reminderLeadDays }).where('id', '=', shop.id).execute();
    }
    return describeAccount(context, shop.id);
  });

  api.on(publishMenu, async ({ caller: { shop }, body: { menu } }) => {
    const account = await requireAccount(context, shop.id);
    const buyUrl = context.publicUrl() + publicPath(shop.id, 'buy');
    const button = menu.map((each) => inWeChatsForm(each, buyUrl));
    if (menu.length > 0) await callWeChat(context, account, 'menu/create', { button });
    else await callWeChat(context, account, 'menu/delete');
    await accountOf(shop.id)
      .set({ menu: JSON.stringify(menu) })
      .execute();
    return describeAccount(context, shop.id);
  });
}
