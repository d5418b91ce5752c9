import type { BroadcastStatus } from '@carwash/core/api/broadcasts';
import type { RefusalCode } from '@carwash/core/refusals';
import type { Generated, Selectable } from 'kysely';
import type { Instant } from '../database/db';

export interface BroadcastTables {
  broadcasts: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    groupIds: string[];
    groupNames: string[];
    content: string;
    sendAt: Instant;
    status: Generated<BroadcastStatus>;
    reason: RefusalCode | null;
    recipients: number | null;
    delivered: number | null;
    staffName: string;
    createdAt: Instant;
  };
  /** One mass send. A broadcast has several only when it is too large for one. */
  broadcastParts: {
    /** WeChat sends a message with this id once in 24 hours, however often it is asked. */
    clientMsgId: string;
    broadcastId: string;
    shopId: string;
    customerIds: string[];
    /** Null once it has been accepted or has failed. */
    nextTryAt: Instant | null;
    giveUpAt: Instant;
    /** Tries that may have reached WeChat, and got no answer. */
    unanswered: Generated<number>;
    remoteId: string | null;
    reason: RefusalCode | null;
  };
  /** Kept apart, since a report can come before the answer that tells us its id. */
  broadcastReports: {
    shopId: string;
    remoteId: string;
    delivered: number;
    reason: RefusalCode | null;
  };
}

export type BroadcastRow = Selectable<BroadcastTables['broadcasts']>;
export type PartRow = Selectable<BroadcastTables['broadcastParts']>;
