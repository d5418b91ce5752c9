import { MAX_PHOTO_BYTES, recognisePlate } from '@carwash/core/api/plates';
import { countPhoto } from '../accounts/limits';
import { readUpload } from '../http/upload';
import type { Subject } from '../subject';
import { withKnownPlates } from './known-plates';
import { createReaderProcess } from './reader-process';

export const plates: Subject = {
  routes(api, { db }) {
    const reader = createReaderProcess();
    api.onClose(reader.stop);
    api.on(recognisePlate, async ({ caller: { shop }, request }) => {
      await countPhoto(db, shop.id);
      const photo = await readUpload(request, recognisePlate.upload, MAX_PHOTO_BYTES);
      return { candidates: await withKnownPlates(db, shop.id, await reader.read(shop.id, photo)) };
    });
  },
};
