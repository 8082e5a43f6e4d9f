import { mirrorApi, type MirrorSession } from '@core/api/mirror';
import { queryClient, refreshServerData } from '../api/cache';
import { call } from '../api/client';
import { serverQuery } from '../api/serverQuery';
import { outboxFor } from '../outbox/outboxFor';

export const sessionUploads = outboxFor('mirror-session', async (body: MirrorSession, id) => {
  await call(mirrorApi.save, { params: { id }, body });
  queryClient.setQueryData(serverQuery(mirrorApi.get, { params: { id } }).queryKey, body);
  void refreshServerData();
});
