import type { Page } from '@playwright/test';
import { openAs } from './page';
import type { TestShop } from './shop';

/** A shop with a ¥30 wash and one member, who holds no card yet. */
export async function stockCounter(shop: TestShop) {
  const service = await shop.call('POST', '/services', { name: 'Basic wash', priceFen: 3000 });
  const { id: vehicleId, customerId } = await shop.call('POST', '/vehicles', {
    plate: '粤B12345',
    name: 'Member',
    phone: '13800138000',
  });
  const addProduct = (terms: object) => shop.call('POST', '/card-products', terms);

  async function sell(terms: object) {
    const { id: productId } = await addProduct(terms);
    const sold = await shop.call('POST', '/cards', {
      customerId,
      productId,
      payment: { method: 'cash' },
    });
    return sold.card.id as string;
  }

  return {
    serviceId: service.id as string,
    vehicleId,
    customerId,
    addProduct,
    sellStored: (priceFen: number) => sell({ type: 'stored', name: 'Stored card', priceFen }),
    sellCount: (uses: number) =>
      sell({
        type: 'count',
        name: 'Wash pass',
        priceFen: uses * 3000,
        uses,
        serviceId: service.id,
      }),
    redeem: (cardId: string) =>
      shop.call('POST', `/cards/${cardId}/redeem`, {
        vehicleId,
        serviceId: service.id,
        allowRepeat: true,
      }),
    card: (cardId: string) => shop.call('GET', `/cards/${cardId}`),
    async recorded(kind: string) {
      const { items } = await shop.call('GET', `/transactions?customerId=${customerId}`);
      return items.filter((transaction: { kind: string }) => transaction.kind === kind);
    },
    open: (page: Page, screen: string, token = shop.token) =>
      openAs(page, token, `/${screen}?customerId=${customerId}&vehicleId=${vehicleId}`),
    openCard: (page: Page, screen: string, cardId: string) =>
      openAs(page, shop.token, `/${screen}?customerId=${customerId}&cardId=${cardId}`),
  };
}

/** The lime bar, whose name is its amount followed by its verb. */
export const bar = (page: Page, verb: string) =>
  page.getByRole('button', { name: new RegExp(`\\d.*${verb}`) });

export const line = (page: Page, label: string) =>
  page.getByRole('group', { name: label, exact: true });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name });

/** Lets each money call reach the server, and loses its reply until `mend` is called. */
export async function dropReplies(page: Page) {
  const keys: string[] = [];
  let broken = true;
  await page.route('**/api/**', async (route) => {
    const key = route.request().headers()['idempotency-key'];
    if (key) keys.push(key);
    if (!key || !broken) return route.continue();
    await route.fetch();
    await route.abort();
  });
  return { keys, mend: () => (broken = false) };
}

type Counter = Awaited<ReturnType<typeof stockCounter>>;

/** `prepare` takes the page to the call's confirm step, and gives the button that sends it. */
export const moneyCalls = {
  redeem: {
    recorded: 'redeem',
    succeeded: 'Card charged',
    async prepare(page: Page, counter: Counter) {
      await counter.sellStored(10_000);
      await counter.open(page, 'wash');
      return bar(page, 'Redeem');
    },
  },
  'cash wash': {
    recorded: 'cash_wash',
    succeeded: 'Wash paid',
    async prepare(page: Page, counter: Counter) {
      await counter.open(page, 'wash');
      return bar(page, 'Take payment');
    },
  },
  issue: {
    recorded: 'issue',
    succeeded: 'Card issued',
    async prepare(page: Page, counter: Counter) {
      await counter.addProduct({ type: 'stored', name: 'Stored card', priceFen: 20_000 });
      await counter.open(page, 'issue');
      return bar(page, 'Issue card');
    },
  },
  'top-up': {
    recorded: 'topup',
    succeeded: 'Card topped up',
    async prepare(page: Page, counter: Counter) {
      const cardId = await counter.sellStored(10_000);
      await counter.addProduct({ type: 'stored', name: 'Larger card', priceFen: 20_000 });
      await counter.openCard(page, 'top-up', cardId);
      await page.getByRole('radio', { name: /Larger card/ }).click();
      return bar(page, 'Top up');
    },
  },
  refund: {
    recorded: 'refund',
    succeeded: 'Card refunded',
    async prepare(page: Page, counter: Counter) {
      await counter.openCard(page, 'refund', await counter.sellStored(10_000));
      await page.getByRole('textbox', { name: 'Reason' }).fill('Moved away');
      return bar(page, 'Refund');
    },
  },
  reversal: {
    recorded: 'redeem',
    succeeded: 'Reversal recorded',
    async prepare(page: Page, counter: Counter) {
      const cardId = await counter.sellStored(10_000);
      await counter.redeem(cardId);
      await counter.openCard(page, 'statement', cardId);
      await page.getByRole('button', { name: /^Card wash/ }).click();
      await page.getByRole('button', { name: 'Reverse' }).click();
      await page.getByRole('textbox', { name: 'Note' }).fill('Wrong car');
      return page.getByRole('button', { name: 'Confirm reversal' });
    },
  },
};
