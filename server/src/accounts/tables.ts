import type { Notice } from '@carwash/core/api/inbox';
import type { Permission } from '@carwash/core/permissions';
import type { Plan } from '@carwash/core/plan';
import type { ColumnType, Generated } from 'kysely';
import type { Instant, Json } from '../database/db';

type Snapshot = ColumnType<Record<string, unknown> | null, string | null, never>;

export interface AccountTables {
  users: { id: string; email: string; name: string; passwordHash: string; createdAt: Instant };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Instant };
  resetCodes: { codeHash: string; userId: string; expiresAt: Instant };
  attempts: { bucket: string; count: number; resetsAt: Instant };
  shops: {
    id: string;
    name: string;
    city: string;
    plan: Plan;
    trialEndsAt: Instant;
    oaAppId: string | null;
    reminderLeadDays: Generated<number>;
    dailyReportTime: Generated<string>;
    dailyReportEnabled: Generated<boolean>;
    lastReportedDay: string | null;
    createdAt: Instant;
  };
  staff: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    userId: string;
    name: string;
    role: 'owner' | 'staff';
    permissions: Permission[];
    active: boolean;
    joinedAt: Instant;
    leftAt: Instant | null;
  };
  invites: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    email: string;
    permissions: Permission[];
    wrongCodes: Generated<number>;
    status: 'open' | 'used' | 'withdrawn';
    expiresAt: Instant;
    createdAt: Instant;
  };
  activity: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    staffId: string;
    staffName: string;
    action: string;
    subject: string;
    before: Snapshot;
    after: Snapshot;
    createdAt: Instant;
  };
  inbox: {
    id: string;
    seq: Generated<number>;
    shopId: string;
    userId: string;
    kind: Notice['kind'];
    data: Json<Notice['data']>;
    readAt: Instant | null;
    createdAt: Instant;
  };
}
