import {
  REQUEST_ID_HEADER,
  requestFor,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { request } from 'undici';

/** Calls the API over HTTP, as the holder of a token or as nobody. `fetch` would cost more than most answers do. */
export function clientFor(baseUrl: string, token?: string, language?: string) {
  function ask<E extends Endpoint>(contract: E, input = {} as InputOf<E>, requestId?: string) {
    const { method, url, body } = requestFor(contract, input);
    return request(baseUrl + url, {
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

  async function send<E extends Endpoint>(contract: E, input?: InputOf<E>, requestId?: string) {
    const { statusCode: status, headers, body } = await ask(contract, input, requestId);
    return new Response(await body.arrayBuffer(), { status, headers: headers as HeadersInit });
  }

  /** Resolves to the answer, or rejects with the server's `Refusal`. */
  async function call<E extends Endpoint>(
    contract: E,
    input?: InputOf<E>,
    requestId?: string,
  ): Promise<ReplyOf<E>> {
    const { statusCode, body } = await ask(contract, input, requestId);
    if (statusCode === 200)
      return (contract.produces ? body.text() : body.json()) as Promise<ReplyOf<E>>;
    const { code, reason, field } = (await body.json()) as Refusal;
    throw new Refusal(code, reason, field);
  }

  return { send, call };
}
