import { removeBanner, setBanner } from '@carwash/core/api/official-account';
import { getBanner } from '@carwash/core/api/wechat';
import { BANNER_LONG_SIDE, MAX_BANNER_BYTES } from '@carwash/core/official-account';
import { found } from '@carwash/core/refusals';
import { countPhoto } from '../accounts/limits';
import { recordActivity } from '../activity/record';
import type { Context } from '../context';
import type { Db } from '../database/db';
import type { Api } from '../http/api';
import { readUpload } from '../http/upload';
import { newId } from '../ids';
import { describeAccount } from './account';

/** Only the pixels are kept, so the public file carries no location or other metadata. */
async function asBanner(file: Buffer): Promise<Buffer> {
  const { openPicture } = await import('../plates/reader/picture');
  const { default: sharp } = await import('sharp');
  const { rgb, width, height } = await openPicture(file);
  return sharp(rgb, { raw: { width, height, channels: 3 } })
    .resize(BANNER_LONG_SIDE, BANNER_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
}

/** False when the shop had none. */
export async function dropBanner(db: Db, shopId: string): Promise<boolean> {
  const dropping = db.deleteFrom('oaBanners').where('shopId', '=', shopId);
  return (await dropping.executeTakeFirstOrThrow()).numDeletedRows > 0n;
}

export function bannerRoutes(api: Api, context: Context): void {
  const { db } = context;

  api.on(setBanner, async ({ caller: { shop, staff }, request }) => {
    await countPhoto(db, shop.id);
    const jpeg = await asBanner(await readUpload(request, setBanner.upload, MAX_BANNER_BYTES));
    const banner = { id: newId(), jpeg };
    await db.transaction().execute(async (trx) => {
      await recordActivity(trx, staff, { action: 'banner_changed' });
      await trx
        .insertInto('oaBanners')
        .values({ shopId: shop.id, ...banner })
        .onConflict((conflict) => conflict.column('shopId').doUpdateSet(banner))
        .execute();
    });
    return describeAccount(context, shop.id);
  });

  api.on(removeBanner, ({ caller: { shop, staff } }) =>
    db.transaction().execute(async (trx) => {
      if (await dropBanner(trx, shop.id))
        await recordActivity(trx, staff, { action: 'banner_removed' });
    }),
  );

  api.on(getBanner, async ({ params, reply }) => {
    const banner = await db
      .selectFrom('oaBanners')
      .select('jpeg')
      .where('shopId', '=', params.shopId)
      .executeTakeFirst();
    const { jpeg } = found(banner);
    // A new banner gets a new address.
    await reply.type('image/jpeg').header('cache-control', 'max-age=86400').send(jpeg);
  });
}
