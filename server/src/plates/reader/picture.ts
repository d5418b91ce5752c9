import { MAX_PHOTO_PIXELS, PHOTO_LONG_SIDE } from '@carwash/core/api/plates';
import type { ProblemCode } from '@carwash/core/problems';
import { invalidField, Refusal } from '@carwash/core/refusals';
import sharp from 'sharp';

/** Upright, three bytes a pixel. */
export interface Picture {
  rgb: Uint8Array;
  width: number;
  height: number;
}

// The cache would keep photos. Every other decoder is code that uploads need never reach.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

const refusal = (code: ProblemCode) => invalidField('photo', code);

const HEIF_BRAND = /^ftyp(hei|hev|mif1|msf1|avi)/;

export async function openPicture(file: Buffer): Promise<Picture> {
  if (HEIF_BRAND.test(file.toString('latin1', 4, 12))) throw refusal('heic_picture');
  // Cameras write harmless oddities that decoders warn about; a cut-off file still fails.
  const image = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(() => {
    throw refusal('bad_picture');
  });
  if (width * height > MAX_PHOTO_PIXELS)
    throw new Refusal('too_large', {}, `A photo has at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  const { data, info } = await image
    .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw refusal('damaged_picture');
    });
  return { rgb: data, width: info.width, height: info.height };
}

export async function resized(
  { rgb, ...from }: Picture,
  width: number,
  height: number,
  { brighten = false } = {},
): Promise<Picture> {
  const image = sharp(rgb, { raw: { ...from, channels: 3 } }).resize(width, height, {
    fit: 'fill',
  });
  return { rgb: await (brighten ? image.normalise() : image).raw().toBuffer(), width, height };
}
