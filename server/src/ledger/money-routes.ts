import * as routes from '@carwash/core/api/ledger';
import * as rules from '@carwash/core/charging';
import { found, Refusal } from '@carwash/core/refusals';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { reportCorrection, reversal } from './corrections';
import type { Facts } from './facts';
import { issuing, paid, sold } from './sales';
import { createSettler } from './settle';

/** A service that is off sale can still be had with a card that was sold for it. */
function wash(facts: Facts) {
  const [vehicle, service] = [found(facts.vehicle), found(facts.service)];
  if (!service.onSale && facts.card?.serviceId !== service.id) throw new Refusal('not_found');
  const details = {
    vehicleId: vehicle.id,
    plate: vehicle.plate,
    serviceId: service.id,
    serviceName: service.name,
    servicePriceFen: service.priceFen,
  };
  return { vehicle, service, details };
}

export function moneyRoutes(api: Api, context: Context): void {
  const settle = createSettler(context);

  api.on(routes.issueCard, ({ caller, key, body }) =>
    settle(caller, key, {
      request: ['issue', body],
      ...body,
      names: { customerId: body.customerId, productId: body.productId },
      decide: (facts, today, at) =>
        issuing(found(facts.product), { staffId: caller.staff.id, ...body }, today, at),
    }),
  );

  api.on(routes.redeemCard, ({ caller, key, params, body }) =>
    settle(caller, key, {
      request: ['redeem', params, body],
      ...body,
      names: { cardId: params.id, vehicleId: body.vehicleId, serviceId: body.serviceId },
      decide(facts, today, at) {
        const card = found(facts.card);
        const { vehicle, service, details } = wash(facts);
        if (vehicle.customerId !== card.customerId) throw new Refusal('not_their_vehicle');
        return {
          kind: 'redeem',
          card,
          details,
          lastVisitAt: at,
          ...rules.redeem(card, service, today),
        };
      },
    }),
  );

  api.on(routes.topUpCard, ({ caller, key, params, body }) =>
    settle(caller, key, {
      request: ['topup', params, body],
      ...body,
      names: { cardId: params.id, productId: body.productId },
      decide(facts, today) {
        const [card, product] = [found(facts.card), found(facts.product)];
        const details = { ...sold(product, today), ...paid(body.payment) };
        return { kind: 'topup', card, details, ...rules.topUp(card, product, today) };
      },
    }),
  );

  api.on(routes.sellCashWash, ({ caller, key, body }) =>
    settle(caller, key, {
      request: ['cash_wash', body],
      ...body,
      names: { vehicleId: body.vehicleId, serviceId: body.serviceId },
      decide(facts, _today, at) {
        const { service, details } = wash(facts);
        return {
          kind: 'cash_wash',
          card: null,
          details: { ...details, ...paid(body.payment) },
          lastVisitAt: at,
          ...rules.cashWash(service),
        };
      },
    }),
  );

  api.on(routes.refundCard, ({ caller, key, params, body }) =>
    settle(caller, key, {
      request: ['refund', params, body],
      ...body,
      names: { cardId: params.id },
      decide(facts, today) {
        const card = found(facts.card);
        return {
          kind: 'refund',
          card,
          details: { note: body.reason, ...paid(body.payment ?? { method: 'cash' }) },
          alongside: reportCorrection(caller.staff, 'refund'),
          ...rules.refund(card, today),
        };
      },
    }),
  );

  api.on(routes.reverseTransaction, async ({ caller, key, params, body }) =>
    settle(caller, key, await reversal(context.db, caller.staff, params.id, body.note)),
  );
}
