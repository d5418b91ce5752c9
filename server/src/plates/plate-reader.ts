// The reader's own process: the models' memory, their work and any crash stay out of the server.
import { Refusal, type RefusalCode, type RefusalDetails } from '@carwash/core/refusals';
import { loadModels } from './reader/models';
import { openPicture } from './reader/picture';
import { createPlateReader } from './reader/read-plates';
import type { Reading } from './reader/spell';

export type ReaderAnswer =
  | { readings: Reading[] }
  | { refusal: [code: RefusalCode, details: RefusalDetails, message: string] };

const reader = loadModels().then(createPlateReader);

async function answer(photo: Buffer): Promise<ReaderAnswer> {
  try {
    const picture = await openPicture(photo);
    return { readings: await (await reader)(picture) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.code, error.details, error.message] };
  }
}

process.on('message', (photo: Buffer) => void answer(photo).then((done) => process.send?.(done)));
process.on('disconnect', () => process.exit());
// Ctrl-C and systemd signal this process too, while the server still has photos to answer.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
