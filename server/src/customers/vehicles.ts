import { addVehicle, editVehicle, findVehicle, removeVehicle } from '@carwash/core/api/customers';
import type { Received } from '@carwash/core/api/route';
import { may } from '@carwash/core/permissions';
import { guessRegion, isUnusualPlate, plateKey } from '@carwash/core/plates';
import { found, Refusal } from '@carwash/core/refusals';
import { sql } from 'kysely';
import { changes, recordActivity } from '../activity/record';
import { now } from '../clock';
import type { Db } from '../database/db';
import { violates } from '../database/errors';
import type { Api } from '../http/api';
import { newId } from '../ids';

export const shopVehicles = (db: Db, shopId: string) =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .where('shopId', '=', shopId)
    .where(sql<boolean>`not removed`);

export const toVehicle = <Row extends { plate: string }>(row: Row) => ({
  ...row,
  unusualPlate: isUnusualPlate(row.plate),
});

function refuseTakenPlate(error: unknown): never {
  throw violates(error, 'vehicles_plate') ? new Refusal('plate_taken') : error;
}

type NewVehicle = Received<typeof addVehicle>['body'];

async function addCustomer(
  trx: Db,
  shopId: string,
  { name, phone, plate = '' }: Partial<NewVehicle> = {},
) {
  const customer = { id: newId(), shopId, name, phone, createdAt: now() };
  // With the plate already in place, the vehicle's trigger need not index the customer again.
  await trx
    .insertInto('customers')
    .values({ ...customer, plateKeys: plateKey(plate) })
    .execute();
  return customer.id;
}

/** Makes any charge in flight for this customer read its facts again. */
const touchCustomer = async (trx: Db, shopId: string, id: string) =>
  found(
    await trx
      .updateTable('customers')
      .set({ version: sql`version + 1` })
      .where('shopId', '=', shopId)
      .where('id', '=', id)
      .returning(['id', 'name'])
      .executeTakeFirst(),
  );

/** Not `for update`: an order being confirmed holds the customer while it refers to the vehicle. */
const lockVehicle = async (trx: Db, shopId: string, id: string) =>
  found(await shopVehicles(trx, shopId).where('id', '=', id).forNoKeyUpdate().executeTakeFirst());

/** Adds a vehicle to `customerId`, or else to a new customer. Call it inside a transaction. */
export async function createVehicle(trx: Db, shopId: string, sent: NewVehicle) {
  const { plate, insuranceDue, inspectionDue } = sent;
  const region = sent.region ?? guessRegion(plate);
  const customerId = sent.customerId
    ? (await touchCustomer(trx, shopId, sent.customerId)).id
    : await addCustomer(trx, shopId, sent);
  const vehicle = { id: newId(), shopId, customerId, plate, region, insuranceDue, inspectionDue };
  const insert = trx.insertInto('vehicles').values({ ...vehicle, plateKey: plateKey(plate) });
  return toVehicle(await insert.returningAll().executeTakeFirstOrThrow().catch(refuseTakenPlate));
}

export function vehicleRoutes(api: Api, db: Db): void {
  const inTransaction = <T>(work: (trx: Db) => Promise<T>) =>
    db.transaction().execute(work).catch(refuseTakenPlate);

  api.on(findVehicle, async ({ caller, query }) => {
    const rows = await shopVehicles(db, caller.shop.id)
      .where('plateKey', '=', plateKey(query.plate))
      .execute();
    return { items: rows.map(toVehicle), nextCursor: null };
  });

  api.on(addVehicle, async ({ caller: { staff }, body }) => {
    if (!may(staff, body.customerId ? 'customers' : 'scan')) throw new Refusal('no_permission');
    return inTransaction((trx) => createVehicle(trx, staff.shopId, body));
  });

  api.on(editVehicle, ({ caller: { staff }, params, body: { customerId: movedTo, ...edits } }) =>
    inTransaction(async (trx) => {
      const was = await lockVehicle(trx, staff.shopId, params.id);
      const { plate = was.plate } = edits;
      const customerId =
        movedTo === null ? await addCustomer(trx, staff.shopId) : (movedTo ?? was.customerId);
      const names = new Map<string, string | null>();
      for (const id of new Set([was.customerId, customerId].sort())) {
        names.set(id, (await touchCustomer(trx, staff.shopId, id)).name);
      }
      if (customerId !== was.customerId) {
        const [before, after] = [was.customerId, customerId].map((id) => ({ name: names.get(id) }));
        await recordActivity(trx, staff, {
          action: 'vehicle_moved',
          subject: plate,
          before,
          after,
        });
      }
      const changed = changes(was, { plate });
      if (changed)
        await recordActivity(trx, staff, { action: 'plate_changed', subject: plate, ...changed });
      const region = edits.region ?? (changed ? guessRegion(plate) : was.region);
      const update = trx
        .updateTable('vehicles')
        .set({ ...edits, customerId, region, plateKey: plateKey(plate) });
      return toVehicle(
        await update.where('id', '=', was.id).returningAll().executeTakeFirstOrThrow(),
      );
    }),
  );

  api.on(removeVehicle, ({ caller: { staff }, params }) =>
    inTransaction(async (trx) => {
      const { id, customerId, plate } = await lockVehicle(trx, staff.shopId, params.id);
      await touchCustomer(trx, staff.shopId, customerId);
      await recordActivity(trx, staff, {
        action: 'vehicle_removed',
        subject: plate,
        before: { plate },
      });
      await trx.updateTable('vehicles').set({ removed: true }).where('id', '=', id).execute();
    }),
  );
}
