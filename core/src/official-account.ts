/** What each notice can say. The account's template names its own keyword for each that it shows. */
export const noticeFields = {
  usage: ['plate', 'service', 'amount', 'balance', 'card', 'time', 'shop'],
  reminder: ['plate', 'item', 'dueDate', 'shop'],
  report: ['date', 'revenue', 'washes', 'newMembers', 'shop'],
} as const;
export type NoticeKind = keyof typeof noticeFields;
export type NoticeField<K extends NoticeKind = NoticeKind> = (typeof noticeFields)[K][number];
export const noticeKinds = Object.keys(noticeFields) as NoticeKind[];

/** WeChat's limits. Names and addresses are counted in UTF-8 bytes. */
export const MENU_LIMITS = {
  buttons: 3,
  subButtons: 5,
  nameBytes: 16,
  subNameBytes: 60,
  urlBytes: 1024,
};

/** A reply holds 2,048 bytes, and a link code's outcome may share it. */
export const MAX_WELCOME_BYTES = 1800;
export const MAX_BANNER_BYTES = 10 * 1024 * 1024;
export const BANNER_LONG_SIDE = 1080;

export const REMINDER_CLOCK = '09:00';
export const FINAL_REMINDER_DAYS = 7;
export const MAX_LEAD_DAYS = 180;

export const LINK_CODE_MINUTES = 10;

function bytesOf(character: string): number {
  if (character.length > 1) return 4;
  return character < '\u0080' ? 1 : character < '\u0800' ? 2 : 3;
}

export const utf8Length = (text: string): number =>
  Array.from(text).reduce((sum, character) => sum + bytesOf(character), 0);
