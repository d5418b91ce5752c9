import { z } from 'zod';
import {
  MAX_LEAD_DAYS,
  MAX_WELCOME_BYTES,
  MENU_LIMITS,
  noticeFields,
  utf8Length,
} from '../official-account';
import { problem } from '../problems';
import { byId, line, orElse, orNull, out, paragraph } from './fields';
import { route } from './route';

/** Text that WeChat limits by its UTF-8 bytes. */
export const withinBytes = (text: z.ZodString, limit: number) =>
  text.refine((typed) => utf8Length(typed) <= limit, problem('too_many_bytes', limit));

/** Copied from WeChat's console, often with stray spaces or through a full-width keyboard. */
const copied = (maxLength: number, tidy = (text: string) => text) =>
  z
    .string()
    .max(1000, { abort: true })
    .overwrite((text) => tidy(text.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '')))
    .min(1)
    .max(maxLength)
    .regex(/^[\w-]*$/, { error: 'letters_and_digits' });

const keyword = copied(40, (text) => text.replace(/^\{\{|(\.DATA)?(\}\})?$/g, ''));

const template = <const F extends readonly [string, ...string[]]>(fields: F) =>
  z.object({
    id: copied(128),
    fields: z.partialRecord(z.enum(fields), keyword).superRefine((keywords, context) => {
      Object.entries(keywords).forEach(([field, used], at, all) => {
        if (all.findIndex(([, other]) => other === used) === at) return;
        context.addIssue({ code: 'custom', message: 'used_twice', path: [field] });
      });
    }),
  });

const eachTemplate = {
  usage: template(noticeFields.usage),
  reminder: template(noticeFields.reminder),
  report: template(noticeFields.report),
};
const templatesSchema = z.object(eachTemplate).partial();
export type Templates = z.output<typeof templatesSchema>;

const webAddress = withinBytes(
  line(4000).overwrite((url) => (url === '' || url.includes('://') ? url : `https://${url}`)),
  MENU_LIMITS.urlBytes,
).regex(/^https?:\/\/[^\s/?#]+\.[^\s/?#]+([/?#]\S*)?$/i, { error: 'bad_url' });

function buttonsNamedIn(nameBytes: number) {
  const name = withinBytes(line(200).min(1), nameBytes);
  const link = z.object({ kind: z.literal('link'), name, url: webAddress });
  const buy = z.object({ kind: z.literal('buy'), name });
  return { name, link, buy };
}

const top = buttonsNamedIn(MENU_LIMITS.nameBytes);
const sub = buttonsNamedIn(MENU_LIMITS.subNameBytes);

export const subButtonSchema = z.discriminatedUnion('kind', [sub.link, sub.buy]);
export type SubButton = z.output<typeof subButtonSchema>;

export const topButtonSchema = z.discriminatedUnion('kind', [top.link, top.buy]);
export const groupHeadSchema = z.object({ kind: z.literal('group'), name: top.name });

/** `buy` opens the shop's own page for ordering a card. */
const menuButtonSchema = z.discriminatedUnion('kind', [
  topButtonSchema,
  groupHeadSchema.extend({ buttons: z.array(subButtonSchema).min(1).max(MENU_LIMITS.subButtons) }),
]);
export type MenuButton = z.output<typeof menuButtonSchema>;

const menu = z.array(menuButtonSchema).max(MENU_LIMITS.buttons);

export const verifyFile = z.object({
  name: copied(64, (text) => text.replace(/^MP_verify_|\.txt$/gi, '')),
  text: copied(200),
});

export const officialAccountSchema = z.object({
  connected: z.boolean(),
  appId: z.string().nullable(),
  /** What the account's server settings must point at. */
  callbackUrl: z.string(),
  templates: templatesSchema,
  menu,
  welcomeText: z.string(),
  /** Under the server's address. It changes with the picture. */
  bannerPath: z.string().nullable(),
  /** `name` is the part between `MP_verify_` and `.txt`. */
  verifyFile: verifyFile.nullable(),
  reminderLeadDays: z.int(),
  ownerLinked: z.boolean(),
  linkedMembers: z.int(),
});
export type OfficialAccount = z.output<typeof officialAccountSchema>;

export const getOfficialAccount = route({
  method: 'GET',
  path: '/official-account',
  summary: "The shop's official account, without its secrets",
  access: 'settings',
  answer: officialAccountSchema,
});

export const bindOfficialAccount = route({
  method: 'PUT',
  path: '/official-account',
  summary:
    'Bind an account, once WeChat accepts its ID and secret. For the same ID, what is left out is kept',
  access: 'owner',
  body: z.object({
    appId: copied(64),
    secret: orNull(copied(128)).optional(),
    callbackToken: orNull(copied(64).min(3)).optional(),
    aesKey: orNull(copied(43).min(43)).optional(),
    templates: z
      .object({
        usage: orElse(eachTemplate.usage, undefined),
        reminder: orElse(eachTemplate.reminder, undefined),
        report: orElse(eachTemplate.report, undefined),
      })
      .partial()
      .nullish(),
    verifyFile: verifyFile.nullable().optional(),
  }),
  answer: officialAccountSchema,
});

export const unbindOfficialAccount = route({
  method: 'DELETE',
  path: '/official-account',
  summary: 'Forget the account and every link to it',
  access: 'owner',
});

export const editOfficialAccount = route({
  method: 'PATCH',
  path: '/official-account',
  summary: 'Set the welcome text or the lead days of reminders',
  access: 'settings',
  body: z.object({
    welcomeText: withinBytes(paragraph(4000), MAX_WELCOME_BYTES).optional(),
    reminderLeadDays: z.int().min(1).max(MAX_LEAD_DAYS).optional(),
  }),
  answer: officialAccountSchema,
});

export const publishMenu = route({
  method: 'PUT',
  path: '/official-account/menu',
  summary: "Replace the account's menu. It is saved only if WeChat takes it",
  access: 'settings',
  body: z.object({ menu }),
  answer: officialAccountSchema,
});

export const setBanner = route({
  method: 'PUT',
  path: '/official-account/banner',
  summary: "Replace the banner of the customers' page with a JPEG, PNG or WebP picture",
  access: 'settings',
  consumes: 'multipart/form-data',
  upload: 'photo',
  answer: officialAccountSchema,
});

export const removeBanner = route({
  method: 'DELETE',
  path: '/official-account/banner',
  summary: 'Remove the banner',
  access: 'settings',
});

const linkCode = z.object({ url: z.string(), expiresAt: out.instant });
export type LinkCode = z.output<typeof linkCode>;

export const makeMemberLinkCode = route({
  method: 'POST',
  path: '/customers/:id/link-code',
  summary:
    'An address to draw as a QR code. The first person to scan it gets this member’s notices',
  access: 'customers',
  params: byId,
  answer: linkCode,
});

export const unlinkMember = route({
  method: 'DELETE',
  path: '/customers/:id/link',
  summary: "Stop sending this member's notices to the WeChat user who linked",
  access: 'customers',
  params: byId,
});

export const makeOwnerLinkCode = route({
  method: 'POST',
  path: '/official-account/owner-link-code',
  summary: 'An address to draw as a QR code. The first person to scan it gets the daily report',
  access: 'owner',
  answer: linkCode,
});

export const unlinkOwner = route({
  method: 'DELETE',
  path: '/official-account/owner-link',
  summary: 'Stop sending the daily report to WeChat',
  access: 'owner',
});
