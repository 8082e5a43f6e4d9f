import { createTransport } from 'nodemailer';
import { idOf, Undeliverable, type Message } from './message';

export interface Mail extends Message {
  subject: string;
  /** A POST to it stops mail of this kind (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

interface SmtpFailure extends Error {
  command?: string;
  responseCode?: number;
}

const TIMEOUT_MS = 20_000;
const SIGN_IN_FIRST = 530;

/** A 5xx to the recipient or the text. One to our sign-in or sender is for the operator to mend, and the mail waits. */
const isPermanent = ({ command = '', responseCode = 0 }: SmtpFailure): boolean =>
  // eslint-disable-next-line letcord/translated-text -- SMTP commands
  ['RCPT TO', 'DATA'].includes(command) && responseCode >= 500 && responseCode !== SIGN_IN_FIRST;

export function smtpMailer(url: string, from: string): Mailer {
  const domain = from.replace(/^.*@|>\s*$/g, '');
  const transport = createTransport({
    url,
    pool: true,
    // One for each worker that is sending, so that no mail waits for another's connection.
    maxConnections: Infinity,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      const { to, subject, text, unsubscribeUrl } = mail;
      const headers = {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && {
          'List-Unsubscribe': `<${unsubscribeUrl}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      };
      await transport
        .sendMail({ from, to, subject, text, headers, messageId: `<${idOf(mail)}@${domain}>` })
        .catch((failure: SmtpFailure) => {
          // A refusal quotes the address, and a failure is kept with its job and in the log.
          const message = failure.message.replace(/\S+@\S+/g, '[address]');
          throw isPermanent(failure) ? new Undeliverable(message) : new Error(message);
        });
    },
  };
}
