import { createTransport } from 'nodemailer';

/** Plain text only, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const TIMEOUT_MS = 20_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(({ message }: Error) => {
        // A refusal quotes the address, and a failure is kept with its job and in the log.
        throw new Error(message.replace(/\S+@\S+/g, '[address]'));
      });
    },
  };
}
