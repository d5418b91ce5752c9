import {
  addPrinter,
  editPrinter,
  listPrinters,
  printerTerms,
  removePrinter,
  type Printer,
} from '@carwash/core/api/printers';
import { found, valid } from '@carwash/core/refusals';
import { recordActivity, recordEdit } from '../activity/record';
import type { Db } from '../database/db';
import { page } from '../http/paging';
import { newId } from '../ids';
import type { Subject } from '../subject';

const shopPrinters = (db: Db, shopId: string) =>
  db.selectFrom('printers').selectAll().where('shopId', '=', shopId);

const lockPrinter = async (trx: Db, shopId: string, id: string) =>
  found(await shopPrinters(trx, shopId).where('id', '=', id).forUpdate().executeTakeFirst());

const logged = ({ kind, host, port, widthMm }: Printer) =>
  kind === 'network' ? { host, port, widthMm } : { host: null, port: null, widthMm };

export const printers: Subject = {
  routes(api, { db }) {
    api.on(listPrinters, ({ caller, query }) => page(shopPrinters(db, caller.shop.id), query));

    api.on(addPrinter, ({ caller: { staff }, body }) =>
      db.transaction().execute(async (trx) => {
        const printer = { ...body, id: newId(), shopId: staff.shopId };
        await recordActivity(trx, staff, { action: 'printer_added', after: logged(printer) });
        await trx.insertInto('printers').values(printer).execute();
        return printer;
      }),
    );

    api.on(editPrinter, ({ caller: { staff }, params, body }) =>
      db.transaction().execute(async (trx) => {
        const was = await lockPrinter(trx, staff.shopId, params.id);
        const terms = valid(printerTerms, { ...was, ...body });
        const printer = { ...was, ...terms };
        await recordEdit(trx, staff, { action: 'printer_edited' }, logged(was), logged(printer));
        await trx.updateTable('printers').set(terms).where('id', '=', was.id).execute();
        return printer;
      }),
    );

    api.on(removePrinter, ({ caller: { staff }, params }) =>
      db.transaction().execute(async (trx) => {
        const printer = await lockPrinter(trx, staff.shopId, params.id);
        await recordActivity(trx, staff, { action: 'printer_removed', before: logged(printer) });
        await trx.deleteFrom('printers').where('id', '=', printer.id).execute();
      }),
    );
  },
};
