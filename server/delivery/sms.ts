import { idOf, Undeliverable, type Message } from './message';

export interface SmsSender {
  /** The number is in E.164 form. */
  send: (sms: Message) => Promise<void>;
}

/** The number or the text is at fault. Any other refusal is the gateway's or the operator's to mend. */
const PERMANENT_STATUSES = [400, 422];

/** Posts `{ to, text }` as JSON. Any answer but a 2xx fails. */
export function gatewaySms(url: string, token?: string): SmsSender {
  return {
    async send(sms) {
      const { ok, status, body } = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': `"${idOf(sms)}"`,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to: sms.to, text: sms.text }),
        signal: AbortSignal.timeout(10_000),
      });
      await body?.cancel();
      if (ok) return;
      // eslint-disable-next-line letcord/translated-text -- for the log
      const message = `The SMS gateway answered ${status}`;
      throw PERMANENT_STATUSES.includes(status) ? new Undeliverable(message) : new Error(message);
    },
  };
}
