import { ADDRESS_UNDO_DAYS } from '@core/accounts';
import { t, translatedTable } from '@core/language';
import { eq } from 'drizzle-orm';
import type { Job } from '../jobs/queue';
import { inLanguageOf } from './accountLanguage';
import { addressOf } from './address';
import { sendTo } from './sendTo';
import { users } from './tables';

export const MAILS = translatedTable(() => ({
  password: {
    subject: t('Your Letcord password was changed'),
    text: t(
      'Your password was changed, and your other devices were signed out. Any calendar address for your schedule was turned off. If this wasn’t you, choose “Forgot password” on the sign-in screen now.',
    ),
  },
  address: {
    subject: t('Your Letcord address is being changed'),
    text: t(
      'Someone who knows your password asked to move your account to another address. If the move goes through, we send this address a link that undoes it for {days} days. Until then, a new password stops it.',
      { days: ADDRESS_UNDO_DAYS },
    ),
  },
  approved: {
    subject: t('Your guardian approved your Letcord account'),
    text: t('Your guardian approved your account. You can sign in and play.'),
  },
  refused: {
    subject: t('Your guardian didn’t approve your Letcord account'),
    text: t(
      'Your guardian didn’t approve your account, so you can’t use it. They can change their answer in their dashboard.',
    ),
  },
  revoked: {
    subject: t('Your guardian paused your Letcord account'),
    text: t(
      'Your guardian paused your account. Your planned matches and entries in events are cancelled. They can open it again in their dashboard.',
    ),
  },
  requestDropped: {
    subject: t('Name another guardian on Letcord'),
    text: t(
      'Nobody at the address that you named will answer as your guardian. Sign in and name another.',
    ),
  },
  guardianLeft: {
    subject: t('You need another guardian on Letcord'),
    text: t(
      'Your guardian can no longer answer for you on Letcord, and your planned matches are cancelled. Sign in and name another to play again.',
    ),
  },
  guardianReturned: {
    subject: t('Your guardian is back on Letcord'),
    text: t('Your guardian is back, and their approval holds again.'),
  },
  suspended: {
    subject: t('Your Letcord account is suspended'),
    text: t(
      'We suspended your account. Sign in to read why and to appeal. You can still download your data or delete the account.',
    ),
  },
  restored: {
    subject: t('Your Letcord account is open again'),
    text: t('We lifted the suspension of your account. You can sign in and play.'),
  },
  birthDate: {
    subject: t('We have settled your birth date on Letcord'),
    text: t(
      'We have checked the birth date on your account. Sign in to carry on; under 18, a guardian’s approval is needed.',
    ),
  },
  answered: {
    subject: t('Letcord has answered your message'),
    text: t('We answered the message that you sent us. Sign in and open Contact to read it.'),
  },
}));

export type MailTopic = keyof typeof MAILS;

/** Mail about the account itself, which goes out whatever the user's notice settings say. */
export const accountMailJob: Job<{ userId: string; about: MailTopic }> = {
  name: 'account_mail',
  async run(ctx, { userId, about }) {
    const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
    if (user.deletedAt) return;
    const { subject, text } = inLanguageOf(user, () => MAILS[about]);
    const { PUBLIC_URL } = ctx.settings;
    await sendTo(ctx, addressOf(user), {
      subject,
      text: `${text}\n\n${PUBLIC_URL}`,
      sms: `${subject}. ${PUBLIC_URL}`,
    });
  },
};
