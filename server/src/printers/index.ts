import {
  addPrinter,
  editPrinter,
  listPrinters,
  printerTerms,
  removePrinter,
} from '@carwash/core/api/printers';
import { check } from '@carwash/core/problems';
import { found, Refusal } from '@carwash/core/refusals';
import type { Db } from '../database/db';
import { page } from '../http/paging';
import { newId } from '../ids';
import type { Subject } from '../subject';

const shopPrinters = (db: Db, shopId: string) =>
  db.selectFrom('printers').selectAll().where('shopId', '=', shopId);

export const printers: Subject = {
  routes(api, { db }) {
    api.on(listPrinters, ({ caller, query }) => page(shopPrinters(db, caller.shop.id), query));

    api.on(addPrinter, async ({ caller, body }) => {
      const printer = { ...body, id: newId(), shopId: caller.shop.id };
      await db.insertInto('printers').values(printer).execute();
      return printer;
    });

    api.on(editPrinter, ({ caller, params, body }) =>
      db.transaction().execute(async (trx) => {
        const printer = found(
          await shopPrinters(trx, caller.shop.id)
            .where('id', '=', params.id)
            .forUpdate()
            .executeTakeFirst(),
        );
        const terms = check(printerTerms, { ...printer, ...body });
        if (!terms.ok) throw new Refusal('invalid', { fields: terms.fields });
        await trx.updateTable('printers').set(terms.value).where('id', '=', printer.id).execute();
        return { ...printer, ...terms.value };
      }),
    );

    api.on(removePrinter, async ({ caller, params }) => {
      found(
        await db
          .deleteFrom('printers')
          .where('shopId', '=', caller.shop.id)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirst(),
      );
    });
  },
};
