import type { Context } from '../context';
import { isEmail } from './address';
import { inSmsAlphabet } from './smsAlphabet';

interface Wording {
  subject: string;
  text: string;
  /** At most 160 characters in every language, so as to be one SMS. */
  sms: string;
}

/** By mail, or to a phone number by text where the server can send one. */
export async function sendTo(
  { parts }: Context,
  to: string,
  { sms, ...mail }: Wording,
): Promise<void> {
  await (isEmail(to)
    ? parts.mailer.send({ to, ...mail })
    : parts.sms?.send({ to, text: inSmsAlphabet(sms) }));
}
