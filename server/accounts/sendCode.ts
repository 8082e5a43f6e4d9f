import { CODE_MINUTES } from '@core/accounts';
import { t } from '@core/language';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { eq } from 'drizzle-orm';
import { createHmac, randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Mail } from '../delivery/mail';
import { Undeliverable } from '../delivery/message';
import { dequeue, enqueue, type Job } from '../jobs/queue';
import { inLanguage } from '../language/inLanguage';
import { findUserAt, isEmail } from './address';
import { hashSecret, secretMatchesAny } from './secrets';
import { inSmsAlphabet } from './smsAlphabet';
import { challenges } from './tables';

type Challenge = typeof challenges.$inferSelect;
/** A text keeps to 160 characters in every language, so as to be one SMS. */
type Wording = Pick<Mail, 'subject' | 'text'>;

/** Counted from the start of a try, so it is longer than the wait for a silent mail server. */
const RETRY_SECONDS = 25;
/** After a failure in a code's first minute. */
const QUICK_RETRY_SECONDS = 2;

const alreadySignedUp = (): Wording => ({
  subject: t('You already have a Letcord account'),
  text: t(
    'This address already has a Letcord account. Sign in with it, or choose "Forgot password". If you didn\'t ask for this, nothing has changed.',
  ),
});

/** Lets this process repeat a code at each try, though only its hash is stored. */
const CODE_KEY = randomBytes(32);

/** Another process may have sent a code that arrived, so this one joins it and doesn't replace it. */
async function issueCode({ db, now }: Context, { id, codeHashes }: Challenge): Promise<string> {
  const number = createHmac('sha256', CODE_KEY).update(id).digest().readUIntBE(0, 6);
  const code = String(number % 1_000_000).padStart(6, '0');
  const added = (await secretMatchesAny(code, codeHashes)) ? [] : [await hashSecret(code)];
  await db
    .update(challenges)
    .set({ codeHashes: [...codeHashes, ...added], codeExpiresAt: addMinutes(now, CODE_MINUTES) })
    .where(eq(challenges.id, id));
  return code;
}

const codeWording = (code: string): Wording => ({
  subject: t('Your Letcord code'),
  text: t("{code} is your Letcord code. It works once, for {minutes} minutes. Don't share it.", {
    code,
    minutes: CODE_MINUTES,
  }),
});

async function deliver({ parts }: Context, message: Mail): Promise<void> {
  if (isEmail(message.to)) return parts.mailer.send(message);
  if (!parts.sms) throw new Error('A code is waiting for an SMS gateway, and none is set');
  return parts.sms.send({ ...message, text: inSmsAlphabet(message.text) });
}

/** A try takes the place of the one before it, so that one isn't made again if its process was killed. */
export function queueCode(
  ctx: Context,
  challengeId: string,
  afterSeconds: number = 0,
): Promise<void> {
  return enqueue(ctx, sendCodeJob, { challengeId }, afterSeconds, challengeId);
}

/** Makes the code as it sends it. Only the address's owner learns whether it has an account. */
export const sendCodeJob: Job<{ challengeId: string }> = {
  name: 'send_code',
  pace: 'awaited',
  async run(ctx, { challengeId }) {
    const [challenge] = await ctx.db
      .select()
      .from(challenges)
      .where(eq(challenges.id, challengeId));
    if (!challenge) return;
    const { address: to, purpose, createdAt } = challenge;
    const minutesWaited = differenceInMinutes(ctx.now, createdAt);
    if (minutesWaited >= CODE_MINUTES) return;
    const holder = await findUserAt(ctx, to);
    if (purpose === 'sign_in' && !holder) return;

    // Queued before this try, so that another process makes it if this one is killed.
    await queueCode(ctx, challengeId, RETRY_SECONDS);
    const code = purpose !== 'sign_in' && holder ? null : await issueCode(ctx, challenge);
    const wording = inLanguage(holder?.language ?? challenge.language, () =>
      code ? codeWording(code) : alreadySignedUp(),
    );
    try {
      await deliver(ctx, { ...wording, to, key: challengeId });
    } catch (err) {
      if (err instanceof Undeliverable) {
        await dequeue(ctx, challengeId);
        throw err;
      }
      ctx.log.warn({ err }, 'A code was not sent, and will be tried again');
      if (minutesWaited === 0) await queueCode(ctx, challengeId, QUICK_RETRY_SECONDS);
      return;
    }
    await dequeue(ctx, challengeId);
  },
};
