import { createHmac } from 'node:crypto';
import { reportDelivery } from '@carwash/core/api/messages';
import { Refusal } from '@carwash/core/refusals';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { matchesSecret } from '../tokens';
import { reportsFailure } from './kannel';
import { markFailed } from './outbox';

const proofFor = ({ secretKey }: Context, messageId: string) =>
  createHmac('sha256', secretKey).update(`sms-report:${messageId}`).digest('base64url');

/** Cannot be guessed, and speaks for this one message only. */
export const reportUrl = (context: Context, messageId: string): string =>
  `${context.publicUrl()}/api/public/sms-reports/${messageId}/${proofFor(context, messageId)}`;

export function reportRoutes(api: Api, context: Context): void {
  api.on(reportDelivery, async ({ params: { id, proof }, query }) => {
    if (!matchesSecret(proof, proofFor(context, id))) throw new Refusal('not_found');
    if (reportsFailure(query.status)) await markFailed(context.db, [{ id, reason: 'undelivered' }]);
  });
}
