import { requestFor, type Endpoint, type InputOf, type ReplyOf } from '@core/api/endpoint';
import type { UseQueryOptions } from '@tanstack/react-query';
import { call } from './client';

/** For reading outside a screen, or reaching into the cache. */
export function serverQuery<E extends Endpoint>(
  contract: E,
  input: InputOf<E>,
): UseQueryOptions<ReplyOf<E>> {
  return {
    queryKey: [requestFor(contract, input).url],
    meta: { topics: contract.topics },
    queryFn: ({ signal }) => call(contract, input, { signal }),
  };
}
