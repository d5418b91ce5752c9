import { PHOTO_LONG_SIDE, recognisePlate, type Candidate } from '@carwash/core/api/plates';
import { useRef, useState } from 'react';
import { i18n } from '@/locales';
import { asFailure, failureText, problemWording } from '@/services/failures';
import { shrink, takePhoto, type Photo } from '@/services/photo/camera';
import { jpegForm } from '@/services/photo/device';
import { useRecognisePlateMutation } from '@/store/api/plates';

/** Longer than other calls, for the upload. Staff can type meanwhile. */
const TIMEOUT_MS = 20_000;

export type PlatePhoto =
  | { step: 'none' | 'denied' | 'reading' }
  | { step: 'failed'; why: string }
  | { step: 'read'; candidates: Candidate[] };

function failed(error: unknown): PlatePhoto {
  const problem = asFailure(error).fields?.photo;
  return { step: 'failed', why: problem ? problemWording(problem) : failureText(error) };
}

interface Listeners {
  onTaken: () => void;
  /** Given the best reading, if there is one. */
  onRead: (plate: string) => void;
}

/** From the camera to the server's readings. */
export function usePlatePhoto({ onTaken, onRead }: Listeners) {
  const [recognise] = useRecognisePlateMutation();
  const [photo, setPhoto] = useState<PlatePhoto>({ step: 'none' });
  const latest = useRef<Photo>(null);

  async function read(taken: Photo): Promise<PlatePhoto> {
    const uri = await shrink(taken, PHOTO_LONG_SIDE).catch(() => null);
    if (!uri) return { step: 'failed', why: problemWording({ code: 'bad_picture' }) };
    const body = await jpegForm(recognisePlate.upload, uri);
    const { candidates } = await recognise({ body, timeoutMs: TIMEOUT_MS }).unwrap();
    return { step: 'read', candidates };
  }

  async function take() {
    const taken = await takePhoto().catch(() => null);
    if (taken === 'cancelled')
      return setPhoto((was) => (was.step === 'denied' ? { step: 'none' } : was));
    if (taken === 'denied') return setPhoto({ step: 'denied' });
    if (!taken) return setPhoto({ step: 'failed', why: i18n.t('scan.noPhoto') });
    latest.current = taken;
    onTaken();
    setPhoto({ step: 'reading' });
    const outcome = await read(taken).catch(failed);
    // A slow answer about the last car must not replace the answer about this one.
    if (latest.current !== taken) return;
    setPhoto(outcome);
    if (outcome.step === 'read' && outcome.candidates[0]) onRead(outcome.candidates[0].plate);
  }

  return { photo, take };
}
