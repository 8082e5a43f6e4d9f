import { noop } from 'es-toolkit';
import { simpleParser, type ParsedMail } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export type ReceivedMail = Omit<ParsedMail, 'to'> & { to: string; isSecure: boolean };

/** How it answers at each step: by resolving, however late, or by rejecting with a `reply`. */
interface Manner {
  atRecipient?: (address: string) => Promise<unknown>;
  afterText?: (mail: ReceivedMail) => Promise<unknown>;
}

export function reply(responseCode: number, text: string): Promise<never> {
  return Promise.reject(Object.assign(new Error(text), { responseCode }));
}

/** An SMTP server on loopback that can be slow, refuse or hang up. */
export async function openMailServer(manner: Manner = {}, options: SMTPServerOptions = {}) {
  const seen = { connections: 0, recipients: [] as string[], mails: [] as ReceivedMail[] };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _, done) {
      seen.recipients.push(address);
      Promise.resolve(manner.atRecipient?.(address)).then(() => done(), done);
    },
    onData(stream, { envelope, secure }, done) {
      simpleParser(stream)
        .then((parsed) => {
          const mail = { ...parsed, to: envelope.rcptTo[0].address, isSecure: secure };
          seen.mails.push(mail);
          return manner.afterText?.(mail);
        })
        .then(() => done(), done);
    },
    ...options,
  });
  smtp.on('error', noop);
  const listener = smtp.listen(0, '127.0.0.1');
  const sockets: Socket[] = [];
  listener.on('connection', (socket) => (seen.connections = sockets.push(socket)));
  await once(listener, 'listening');
  return {
    seen,
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailsTo: (address: string) => seen.mails.filter(({ to }) => to === address),
    hangUp: () => sockets.forEach((socket) => socket.destroy()),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
