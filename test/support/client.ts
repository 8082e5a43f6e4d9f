import {
  REQUEST_ID_HEADER,
  requestFor,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';

/** Calls the API over HTTP, as the holder of a token or as nobody. */
export function clientFor(baseUrl: string, token?: string, language?: string) {
  function send<E extends Endpoint>(contract: E, input = {} as InputOf<E>, requestId?: string) {
    const { method, url, body } = requestFor(contract, input);
    return fetch(baseUrl + url, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(language && { 'accept-language': language }),
        ...(requestId && { [REQUEST_ID_HEADER]: requestId }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });
  }

  /** Resolves to the answer, or rejects with the server's `Refusal`. */
  async function call<E extends Endpoint>(
    contract: E,
    input?: InputOf<E>,
    requestId?: string,
  ): Promise<ReplyOf<E>> {
    const response = await send(contract, input, requestId);
    if (response.ok)
      return (contract.produces ? response.text() : response.json()) as Promise<ReplyOf<E>>;
    const { code, reason, field } = await response.json();
    throw new Refusal(code, reason, field);
  }

  return { send, call };
}
