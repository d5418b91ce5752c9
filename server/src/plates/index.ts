import { MAX_PHOTO_BYTES, recognisePlate } from '@carwash/core/api/plates';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { countAttempt, type Limit } from '../accounts/attempts';
import { readUpload } from '../http/upload';
import type { Subject } from '../subject';
import { withKnownPlates } from './known-plates';
import { createReaderProcess } from './reader-process';

const PHOTOS: Limit = { most: 300, windowMs: MINUTE_MS };

export const plates: Subject = {
  routes(api, { db }) {
    const reader = createReaderProcess();
    api.onClose(reader.stop);
    api.on(recognisePlate, async ({ caller: { shop }, request }) => {
      await countAttempt(db, `photos ${shop.id}`, PHOTOS);
      const photo = await readUpload(request, recognisePlate.upload, MAX_PHOTO_BYTES);
      return { candidates: await withKnownPlates(db, shop.id, await reader.read(shop.id, photo)) };
    });
  },
};
