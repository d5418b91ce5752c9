import { z } from 'zod';
import { regions } from '../plates';
import { route } from './route';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** The reader looks at no more than this, so a phone need send no more. */
export const PHOTO_LONG_SIDE = 1600;

const candidate = z.object({
  plate: z.string(),
  region: z.enum(regions),
  confidence: z.number().describe('From 0 to 1'),
  known: z.boolean().describe('The shop has a vehicle with this plate'),
  near: z
    .boolean()
    .describe("Not what was read, but one of the shop's plates that is like it. Never first"),
});
export type Candidate = z.output<typeof candidate>;

export const recognisePlate = route({
  method: 'POST',
  path: '/plates/recognise',
  summary: 'Read the plates in a JPEG, PNG or WebP photo, best first. The photo is not kept',
  access: 'scan',
  // Nothing is written, and looking up a plate still works after the trial.
  whileReadOnly: true,
  consumes: 'multipart/form-data',
  upload: 'photo',
  answer: z.object({ candidates: z.array(candidate) }),
});
