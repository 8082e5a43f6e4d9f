export interface Sms {
  /** In E.164 form. */
  to: string;
  text: string;
}

export interface SmsSender {
  send: (sms: Sms) => Promise<void>;
}

/** Posts `{ to, text }` as JSON. Any answer but a 2xx fails, so that the queue tries again. */
export function gatewaySms(url: string, token?: string): SmsSender {
  return {
    async send(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(sms),
        signal: AbortSignal.timeout(10_000),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
