import { CODE_MINUTES } from '@core/accounts';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import type { Mail } from '../delivery/mail';
import type { Job } from '../jobs/queue';
import { findUserAt, isEmail } from './address';
import { hashSecret } from './secrets';
import { challenges } from './tables';

async function deliver({ parts }: Context, message: Mail): Promise<void> {
  if (isEmail(message.to)) return parts.mailer.send(message);
  if (!parts.sms) throw new Error('A code is waiting for an SMS gateway, and none is set');
  return parts.sms.send({ to: message.to, text: message.text });
}

/** Makes the code as it sends it. Only the address's owner learns whether it has an account. */
export const sendCodeJob: Job<{ challengeId: string }> = {
  name: 'send_code',
  async run(ctx, { challengeId }) {
    const [challenge] = await ctx.db
      .select()
      .from(challenges)
      .where(eq(challenges.id, challengeId));
    if (!challenge) return;
    const { address: to, purpose } = challenge;
    const hasAccount = (await findUserAt(ctx, to)) !== undefined;

    if (purpose === 'sign_in' && !hasAccount) return;
    if (purpose !== 'sign_in' && hasAccount) {
      return deliver(ctx, {
        to,
        subject: 'You already have a Letcord account',
        text: 'This address already has a Letcord account. Sign in with it, or choose “Forgot password”. If you didn’t ask for this, nothing has changed.',
      });
    }

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await ctx.db
      .update(challenges)
      .set({ codeHash: await hashSecret(code), codeExpiresAt: addMinutes(ctx.now, CODE_MINUTES) })
      .where(eq(challenges.id, challengeId));
    await deliver(ctx, {
      to,
      subject: 'Your Letcord code',
      text: `${code} is your Letcord code. It works once, for ${CODE_MINUTES} minutes. Don’t share it.`,
    });
  },
};
