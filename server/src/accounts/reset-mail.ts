import { createTransport } from 'nodemailer';
import type { Context } from '../context';
import { RESET_MINUTES } from './reset-codes';

/** Mail services refuse a sender other than the account that signed in to them. */
function defaultSender(smtpUrl: string, publicUrl: string): string {
  const account = decodeURIComponent(new URL(smtpUrl).username);
  return account.includes('@') ? account : `carwash@${new URL(publicUrl).hostname}`;
}

export async function mailResetCode(context: Context, smtpUrl: string, to: string, code: string) {
  await createTransport(smtpUrl).sendMail({
    from: context.settings.MAIL_FROM ?? defaultSender(smtpUrl, context.publicUrl()),
    to: { name: '', address: to },
    subject: '重置密码 / Reset your password',
    text: [
      code,
      `请在应用中输入此重置码。${RESET_MINUTES} 分钟内有效，只能使用一次。如非本人操作，请忽略。`,
      `Enter this reset code in the app. It works once, for ${RESET_MINUTES} minutes. If you did not ask for it, ignore this email.`,
    ].join('\n\n'),
  });
}
