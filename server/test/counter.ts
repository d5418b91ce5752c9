import { newShop, type TestShop } from './shop';

export const cash = { method: 'cash' };
let plates = 10_000;

/** A shop with a ¥30 wash and one product of each kind. */
export async function newCounter(url: string, existing?: TestShop) {
  const shop = existing ?? (await newShop(url));
  const service = await shop.call('POST', '/services', { name: 'Wash', priceFen: 3000 });
  const product = (terms: object) =>
    shop.call('POST', '/card-products', { name: 'Card', type: 'stored', ...terms });
  const products = {
    stored: await product({ priceFen: 10_000 }),
    bonus: await product({ type: 'storedBonus', priceFen: 4000, bonusFen: 3000, validDays: 5 }),
    count: await product({ type: 'count', priceFen: 10_000, uses: 3, serviceId: service.id }),
  };

  async function member(productId = products.stored.id, phone?: string) {
    const vehicle = await shop.call('POST', '/vehicles', { plate: `粤B${plates++}`, phone });
    const sale = { customerId: vehicle.customerId, productId, payment: cash };
    const { card, transaction } = await shop.call('POST', '/cards', sale);
    const wash = { vehicleId: vehicle.id, serviceId: service.id };
    return { vehicle, card, issue: transaction, sale, wash, redeem: `/cards/${card.id}/redeem` };
  }

  return { ...shop, service, product, products, member };
}
