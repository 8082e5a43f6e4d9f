/** Catches the mail and text messages that a local server sends. */
import type { SmsSender } from '@server/delivery/sms';
import { noop } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  sms: SmsSender;
  messages: CaughtMessage[];
  close: () => Promise<void>;
}

export async function openInbox(
  onCaught?: (message: CaughtMessage) => void,
  port: number = 0,
): Promise<Inbox> {
  const messages: CaughtMessage[] = [];
  function keep(message: CaughtMessage): void {
    messages.push(message);
    onCaught?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo)
          keep({ to: address, subject, text: text.trim() });
        done();
      }, done);
    },
  });
  // A sender that dies in mid-mail tries again by itself.
  smtp.on('error', noop);
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    sms: { send: async ({ to, text }) => keep({ to, text, subject: 'Text message' }) },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
