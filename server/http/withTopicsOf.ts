import { REQUEST_ID_HEADER, type Endpoint } from '@core/api/endpoint';
import { partition } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { lacksTopics, type Runtime } from '../context';

/** Whoever a write tells of a change hears its contract's topics, so no operation has to name them. */
export function withTopicsOf(
  { method, topics }: Endpoint,
  { viewer, headers }: FastifyRequest,
  runtime: Runtime,
): Runtime {
  if (method === 'GET') return runtime;
  const requestId = headers[REQUEST_ID_HEADER]?.toString();
  return {
    ...runtime,
    tell(userIds, news) {
      if (!lacksTopics(news)) return runtime.tell(userIds, news);
      const [writer, others] = partition(userIds, (id) => id === viewer?.id);
      runtime.tell(writer, { ...news, topics, requestId });
      runtime.tell(others, { ...news, topics });
    },
  };
}
