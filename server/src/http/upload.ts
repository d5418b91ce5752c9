import { invalidField, Refusal } from '@carwash/core/refusals';
import type { FastifyError, FastifyRequest } from 'fastify';

/** Room for the part's headers and any small fields beside the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** The one file of a route that consumes `multipart/form-data`. It is held in memory only. */
export async function readUpload(
  request: FastifyRequest,
  field: string,
  maxBytes: number,
): Promise<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES)
    throw new Refusal('too_large');
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024 };
  let file: Buffer | undefined;
  try {
    for await (const part of request.isMultipart() ? request.files({ limits }) : []) {
      const bytes = await part.toBuffer();
      if (part.fieldname === field) file = bytes;
    }
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw new Refusal('too_large');
    throw invalidField('body', 'invalid');
  }
  if (!file?.length) throw invalidField(field, 'required');
  return file;
}
