import type { z } from 'zod';
import type { Access } from './access';
import type { Topics } from './topics';

/** One route's contract. The server's validation, the OpenAPI document and the client's types come from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** What a read shows, or all that a write can change. */
  topics: Topics;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Fields that it doesn't name never leave the server. */
  reply?: z.ZodType;
  /** The media type of an answer that isn't JSON; such a route has no `reply`. */
  produces?: string;
  /** In bytes, for a route that takes more than the server's default. */
  bodyLimit?: number;
  /** For a route that only reads, and is a POST for the sake of its body. */
  changesNothing?: boolean;
}

export function endpoint<const E extends Endpoint>(contract: E): E {
  return contract;
}

type InputPart = 'params' | 'query' | 'body';

type PartsOf<E extends Endpoint> = { [Part in keyof E & InputPart]: z.input<E[Part]> };

/** What a caller sends. An optional body can be left out. */
export type InputOf<E extends Endpoint> =
  PartsOf<E> | (E extends { body: z.ZodOptional } ? Omit<PartsOf<E>, 'body'> : never);

/** What a handler receives, after validation. */
export type ParsedInputOf<E extends Endpoint> = {
  [Part in keyof E & InputPart]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: infer Reply }
  ? z.output<Reply>
  : string;

/** A write that is sent again with the same id in this header gets its first answer, and does nothing. */
export const REQUEST_ID_HEADER = 'idempotency-key';

export interface RequestLine {
  method: Endpoint['method'];
  url: string;
  body?: unknown;
}

export function requestFor<E extends Endpoint>(contract: E, input: InputOf<E>): RequestLine {
  const {
    params = {},
    query = {},
    body,
  } = input as Partial<Record<InputPart, Record<string, unknown>>>;
  const path = contract.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const search = new URLSearchParams(
    Object.entries(query)
      .map(([name, value]) => [name, String(value ?? '')])
      .filter(([, value]) => value !== ''),
  ).toString();
  return { method: contract.method, url: search ? `${path}?${search}` : path, body };
}
