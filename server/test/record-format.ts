import { writeFileSync } from 'node:fs';
import { addDays, shopDay } from '@carwash/core/shop-time';
import type { Running, TradedDay } from './full-shop';
import { runCommand } from './process';
import { PASSWORD, type TestShop } from './shop';

const LISTS =
  'me home staff invites activity inbox services card-products customers transactions day-summary messaging messaging/statement messages printers expenses daily-report';

/** Writes `FILE.backup` beside the running server, and what the API answers as `FILE.json`. */
export async function recordFormat(
  file: string,
  { url, env }: Running,
  shop: TestShop,
  day: TradedDay,
  moreRoutes: string[],
) {
  const today = shopDay(new Date());
  const routes = [
    ...LISTS.split(' ').map((list) => `/${list}`),
    ...['customers', 'cards', 'income', 'staff'].map(
      (tab) => `/analytics/${tab}?from=${addDays(today, -1)}&to=${today}`,
    ),
    ...[day.regular, day.visitor, day.mover].map(({ customerId }) => `/customers/${customerId}`),
    ...['会员', '8002', 'b123'].map((q) => `/customers?q=${q}`),
    ...moreRoutes,
  ];
  const answers: Record<string, unknown> = {};
  for (const route of routes) answers[route] = await shop.call('GET', route);
  const { code, stderr } = await runCommand(env, 'backup', `${file}.backup`);
  if (code !== 0) throw new Error(stderr);
  const record = {
    madeAt: new Date(),
    url,
    secretKey: env.SECRET_KEY,
    signIn: { email: shop.email, password: PASSWORD },
    token: shop.token,
    moneyCall: day.moneyCall,
    answers,
  };
  writeFileSync(`${file}.json`, `${JSON.stringify(record)}\n`);
}
