import type { MenuButton, Templates } from '@carwash/core/api/official-account';
import type { DueItem } from '@carwash/core/notices';
import type { ColumnType, Generated } from 'kysely';
import type { Instant, Json } from '../database/db';

export interface OfficialAccountTables {
  /** One for each shop whose `oaAppId` is set. */
  officialAccounts: {
    shopId: string;
    sealedSecrets: string;
    templates: Json<Templates>;
    menu: ColumnType<MenuButton[], never, string>;
    welcomeText: Generated<string>;
    verifyName: string | null;
    verifyText: string | null;
    ownerOpenId: string | null;
    /** The last day whose reminders have been queued. */
    remindedThrough: string;
  };
  oaBanners: { shopId: string; id: string; jpeg: Buffer };
  /** Without a customer, the code is for the owner's own WeChat. */
  oaLinkCodes: { codeHash: string; shopId: string; customerId: string | null; expiresAt: Instant };
  /** The events that have been acted on. A digest names no follower. */
  oaEvents: { shopId: string; digest: string };
  /** Reports of failure that have not met their notice yet. */
  oaUndelivered: { shopId: string; remoteId: string; reportedAt: Instant };
  oaReminders: {
    vehicleId: string;
    item: DueItem;
    due: string;
    stage: 'lead' | 'week';
    /** When it was queued. */
    day: string;
  };
}
