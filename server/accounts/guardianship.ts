import { mailboxOf } from '@core/accounts';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Mail } from '../delivery/mail';
import type { Job } from '../jobs/queue';
import { inLanguageOf } from './accountLanguage';
import { GUARDIAN_MAILBOX, users } from './tables';
import type { Viewer } from './viewer';

const requestMail = (name: string, publicUrl: string): Pick<Mail, 'subject' | 'text'> => ({
  subject: t('Your approval is needed on Letcord'),
  text: [
    t(
      '{name} named you as their guardian on Letcord, the app for amateur tennis, padel and beach tennis. Their account does nothing until you approve it.',
      { name: firstName(name) },
    ),
    `${t('Sign in or make an account with this address, then press Approve:')}\n${publicUrl}/guardian`,
    t('If you don’t know them, ignore this message.'),
  ].join('\n\n'),
});

/** The link only opens the dashboard: approving takes a sign-in at this address and a press. */
export const askGuardianJob: Job<{ youthId: string }> = {
  name: 'ask_guardian',
  async run({ db, parts, settings, tell }, { youthId }) {
    const [youth] = await db.select().from(users).where(eq(users.id, youthId));
    if (youth?.guardianStatus !== 'pending' || !youth.guardianEmail) return;
    const { guardianEmail, askedGuardianId } = youth;
    const asked = await db
      .select({ id: users.id, email: users.email, language: users.language })
      .from(users)
      .where(
        askedGuardianId
          ? eq(users.id, askedGuardianId)
          : inArray(users.email, [guardianEmail, mailboxOf(guardianEmail)]),
      );
    tell(
      asked.map(({ id }) => id),
      { type: 'changed' },
    );
    const reader = asked.find(({ language }) => language) ?? youth;
    await parts.mailer.send({
      to: (askedGuardianId && asked[0].email) ?? guardianEmail,
      ...inLanguageOf(reader, () => requestMail(youth.name, settings.PUBLIC_URL)),
    });
  },
};

/** A condition on `users`: the youths whom this adult answered for, or who wait for their answer. */
export function isChildOf({ id, email }: Pick<Viewer, 'id' | 'email'>): SQL {
  return sql`(${users.guardianId} = ${id} or ${users.askedGuardianId} = ${id}
    or (${users.guardianStatus} = 'pending' and ${GUARDIAN_MAILBOX} = ${mailboxOf(email ?? '')}))`;
}

/** The standing alone doesn't say, since it names a suspension first. */
export async function isRevoked({ db }: Context, { id, pool }: Viewer): Promise<boolean> {
  const isTheirRevocation = and(eq(users.id, id), eq(users.guardianStatus, 'revoked'));
  return pool === 'youth' && (await db.$count(users, isTheirRevocation)) > 0;
}
