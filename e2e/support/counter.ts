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
  };
}

/** The lime bar, whose name is its amount followed by its verb. */
export const bar = (page: Page, verb: string) =>
  page.getByRole('button', { name: new RegExp(`\\d.*${verb}`) });

export const line = (page: Page, label: string) =>
  page.getByRole('group', { name: label, exact: true });

export const heading = (page: Page, name: string) => page.getByRole('heading', { name });
