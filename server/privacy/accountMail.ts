import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Job } from '../jobs/queue';

const IF_NOT_YOU = 'If this wasn’t you, choose “Forgot password” on the sign-in screen now.';

const MAILS = {
  password: {
    subject: 'Your Letcord password was changed',
    text: `Your password was changed, and your other devices were signed out. ${IF_NOT_YOU}`,
  },
  address: {
    subject: 'Your Letcord address is being changed',
    text: `Someone who knows your password asked to move your account to another address. ${IF_NOT_YOU}`,
  },
  suspended: {
    subject: 'Your Letcord account is suspended',
    text: 'We suspended your account. Sign in to read why and to appeal. You can still download your data or delete the account.',
  },
  restored: {
    subject: 'Your Letcord account is open again',
    text: 'We lifted the suspension of your account. You can sign in and play.',
  },
  birthDate: {
    subject: 'We have settled your birth date on Letcord',
    text: 'We have checked the birth date on your account. Sign in to carry on; under 18, a guardian’s approval is needed.',
  },
  answered: {
    subject: 'Letcord has answered your message',
    text: 'We answered the message that you sent us. Sign in and open Contact to read it.',
  },
};

/** Mail about the account itself, which goes out whatever the user's notice settings say. */
export const accountMailJob: Job<{ userId: string; about: keyof typeof MAILS }> = {
  name: 'account_mail',
  async run({ db, parts, settings }, { userId, about }) {
    const [{ to }] = await db.select({ to: users.email }).from(users).where(eq(users.id, userId));
    if (!to) return;
    const { subject, text } = MAILS[about];
    await parts.mailer.send({ to, subject, text: `${text}\n\n${settings.PUBLIC_URL}` });
  },
};
