import { Refusal } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import { mirrorApi, type MirrorSession } from '@core/api/mirror';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { call } from '../api/client';
import { serverQuery } from '../api/serverQuery';
import { outboxFor } from '../outbox/outboxFor';

export const sessionUploads = outboxFor('mirror-session', async (body: MirrorSession, id) => {
  await call(mirrorApi.save, { params: { id }, body });
  queryClient.setQueryData(serverQuery(mirrorApi.get, { params: { id } }).queryKey, body);
});

function dropSavedCopies(id: string): void {
  queryClient.removeQueries({ queryKey: serverQuery(mirrorApi.get, { params: { id } }).queryKey });
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey: serverQuery(mirrorApi.list, { query: {} }).queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.filter((session) => session.id !== id),
        })),
      },
  );
}

/**
 * A removal takes the place of a waiting upload, which has the same id. It is sent even then, since
 * the server may hold an earlier part of the session, or an upload whose answer was lost.
 */
export const sessionRemovals = outboxFor('mirror-removal', async (_: null, id) => {
  await call(mirrorApi.remove, { params: { id } }).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
  });
  dropSavedCopies(id);
});
