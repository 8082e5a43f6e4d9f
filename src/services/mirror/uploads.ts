import { mirrorApi, type MirrorSession } from '@core/api/mirror';
import { serverQuery } from '@/hooks/useServerData';
import { queryClient, refreshServerData } from '../api/cache';
import { call } from '../api/client';
import { outboxFor } from '../outbox/outboxFor';

export const sessionUploads = outboxFor('mirror-session', async (body: MirrorSession, id) => {
  await call(mirrorApi.save, { params: { id }, body });
  queryClient.setQueryData(serverQuery(mirrorApi.get, { params: { id } }).queryKey, body);
  void refreshServerData();
});
