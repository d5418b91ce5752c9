import {
  addProduct,
  editProduct,
  listProducts,
  productTerms,
  removeProduct,
} from '@carwash/core/api/catalogue';
import { found, valid } from '@carwash/core/refusals';
import { recordActivity, recordEdit } from '../activity/record';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { page } from '../http/paging';
import { newId } from '../ids';
import { lockService, oneEditAtATime } from './services';

const shopProducts = (db: Db, shopId: string) =>
  db.selectFrom('products').selectAll().where('shopId', '=', shopId).where('archived', '=', false);

const lockProduct = async (trx: Db, shopId: string, id: string) =>
  found(await shopProducts(trx, shopId).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());

export function productRoutes(api: Api, db: Db): void {
  api.on(listProducts, ({ caller, query }) => page(shopProducts(db, caller.shop.id), query));

  api.on(addProduct, ({ caller: { staff }, body }) =>
    db.transaction().execute(async (trx) => {
      if (body.serviceId) await lockService(trx, staff.shopId, body.serviceId);
      await recordActivity(trx, staff, {
        action: 'product_added',
        subject: body.name,
        after: body,
      });
      const product = { ...body, id: newId(), shopId: staff.shopId };
      await trx.insertInto('products').values(product).execute();
      return product;
    }),
  );

  api.on(editProduct, ({ caller: { staff }, params, body }) =>
    db.transaction().execute(async (trx) => {
      await oneEditAtATime(trx, staff.shopId);
      const product = await lockProduct(trx, staff.shopId, params.id);
      const terms = valid(productTerms, { ...product, ...body });
      const { serviceId, active } = terms;
      if (serviceId && (active || serviceId !== product.serviceId)) {
        await lockService(trx, staff.shopId, serviceId);
      }
      const entry = { action: 'product_edited', subject: product.name };
      if (!(await recordEdit(trx, staff, entry, product, terms))) return product;
      await trx.updateTable('products').set(terms).where('id', '=', product.id).execute();
      return { ...product, ...terms };
    }),
  );

  api.on(removeProduct, ({ caller: { staff }, params }) =>
    db.transaction().execute(async (trx) => {
      const { id, name, priceFen } = await lockProduct(trx, staff.shopId, params.id);
      await recordActivity(trx, staff, {
        action: 'product_removed',
        subject: name,
        before: { priceFen },
      });
      await trx.updateTable('products').set({ archived: true }).where('id', '=', id).execute();
    }),
  );
}
