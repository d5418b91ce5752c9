import { addService, editService, listServices, removeService } from '@carwash/core/api/catalogue';
import { found } from '@carwash/core/refusals';
import { recordActivity, recordEdit } from '../activity/record';
import type { Db } from '../database/db';
import { takeTurn } from '../database/locks';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';

const shopServices = (db: Db, shopId: string) =>
  db.selectFrom('services').selectAll().where('shopId', '=', shopId);

/** For edits that lock both a service and a product, since they meet the two in opposite orders. */
export const oneEditAtATime = (trx: Db, shopId: string) => takeTurn(trx, `catalogue ${shopId}`);

export const lockService = async (trx: Db, shopId: string, id: string) =>
  found(
    await shopServices(trx, shopId)
      .where('id', '=', id)
      .where('archived', '=', false)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );

export function serviceRoutes(api: Api, db: Db): void {
  api.on(listServices, ({ caller, query }) => {
    const all = shopServices(db, caller.shop.id);
    return page(query.archived === 'true' ? all : all.where('archived', '=', false), query);
  });

  api.on(addService, ({ caller: { staff }, body }) =>
    db.transaction().execute(async (trx) => {
      await recordActivity(trx, staff, {
        action: 'service_added',
        subject: body.name,
        after: body,
      });
      const service = { ...body, id: newId(), shopId: staff.shopId };
      return trx.insertInto('services').values(service).returningAll().executeTakeFirstOrThrow();
    }),
  );

  api.on(editService, ({ caller: { staff }, params, body }) =>
    db.transaction().execute(async (trx) => {
      const service = await lockService(trx, staff.shopId, params.id);
      const entry = { action: 'service_edited', subject: service.name };
      if (!(await recordEdit(trx, staff, entry, service, body))) return service;
      await trx.updateTable('services').set(body).where('id', '=', service.id).execute();
      return { ...service, ...body };
    }),
  );

  api.on(removeService, ({ caller: { staff }, params }) =>
    db.transaction().execute(async (trx) => {
      await oneEditAtATime(trx, staff.shopId);
      const { id, name, priceFen } = await lockService(trx, staff.shopId, params.id);
      await recordActivity(trx, staff, {
        action: 'service_removed',
        subject: name,
        before: { priceFen },
      });
      await trx
        .updateTable('services')
        .set({ archived: true, active: false })
        .where('id', '=', id)
        .execute();
      await trx
        .updateTable('products')
        .set({ active: false })
        .where('shopId', '=', staff.shopId)
        .where('serviceId', '=', id)
        .execute();
    }),
  );
}
