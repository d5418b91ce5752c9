import type { Message } from '@carwash/core/api/messages';
import type { ColumnType, Generated } from 'kysely';
import type { Instant } from '../database/db';

export interface SmsTables {
  smsAccounts: {
    shopId: string;
    balanceFen: Generated<number>;
    enabled: Generated<boolean>;
    signature: string | null;
    lowNoticed: Generated<boolean>;
  };
  smsLedger: {
    seq: Generated<number>;
    shopId: string;
    kind: 'topup' | 'fee' | 'return';
    deltaFen: number;
    messageId: string | null;
    createdAt: Instant;
  };
  /** The ledger's sums for each shop day, kept by the database. */
  smsDays: { shopId: string; date: string; topUpFen: number; spentFen: number };
  smsCodes: {
    id: string;
    codeHash: string;
    amountFen: number;
    createdAt: Instant;
    usedBy: string | null;
    usedAt: Instant | null;
    voidedAt: Instant | null;
  };
  messages: Omit<Message, 'createdAt'> & {
    seq: Generated<number>;
    recipient: string | null;
    body: string;
    /** What a notice through the official account says, by our field names. */
    facts: ColumnType<Record<string, string> | null, string | null | undefined, never>;
    /** WeChat's id for it, once accepted. */
    remoteId: string | null;
    claimedAt: Instant | null;
    createdAt: Instant;
  };
}
