import { REQUEST_ID_HEADER, type Endpoint } from '@core/api/endpoint';
import { isSubset, partition } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import type { Runtime } from '../context';

/** Whoever a write tells of a change hears its contract's topics, so no operation has to name them. */
export function withTopicsOf(
  { method, topics }: Endpoint,
  { viewer, headers }: FastifyRequest,
  runtime: Runtime,
): Runtime {
  // These claim to change nothing, so whatever they tell of after all is taken for everything.
  if (method === 'GET' || topics.length === 0) return runtime;
  const requestId = headers[REQUEST_ID_HEADER]?.toString();
  return {
    ...runtime,
    tell(userIds, news) {
      if (news.type !== 'changed' || !isSubset(topics, news.topics ?? []))
        return runtime.tell(userIds, news);
      const changed = { ...news, topics: news.topics ?? topics };
      const [writer, others] = partition(userIds, (id) => id === viewer?.id);
      runtime.tell(writer, { ...changed, requestId });
      runtime.tell(others, changed);
    },
  };
}
