import { mirrorApi, type MirrorSession, type MirrorSessionListItem } from '@core/api/mirror';
import { countByType } from '@core/mirror/strokes';
import { differenceBy, orderBy, uniqBy } from 'es-toolkit/array';
import { useServerList, type ListSource } from '..';
import { sessionRemovals, sessionUploads } from '@/services/mirror/uploads';
import { useMirror } from '@/stores/mirror';

export interface PastSession extends MirrorSessionListItem {
  /** For one that the server doesn't have whole. */
  state?: 'running' | 'waiting' | 'refused';
}

function toPastSession(
  id: string,
  { startedAt, endedAt, strokes }: MirrorSession,
  state: PastSession['state'],
): PastSession {
  return { id, startedAt, endedAt, counts: countByType(strokes), state };
}

/** The server's sessions, with those that are still on this device and without those deleted on it. */
export function usePastSessions(): ListSource<PastSession> {
  const saved = useServerList(mirrorApi.list, { query: {} });
  const running = useMirror((mirror) => mirror.running);
  const local = [
    ...(running ? [toPastSession(running.id, running, 'running')] : []),
    ...sessionUploads
      .useItems()
      .map(({ id, payload, refusal }) =>
        toPastSession(id, payload, refusal ? 'refused' : 'waiting'),
      ),
  ];
  const removed = sessionRemovals.useItems().filter(({ refusal }) => !refusal);
  const kept = saved.items && differenceBy(saved.items, removed, ({ id }) => id);
  if (local.length === 0) return { ...saved, items: kept };
  const all = uniqBy<PastSession, string>([...local, ...(kept ?? [])], ({ id }) => id);
  return { ...saved, items: orderBy(all, ['startedAt'], ['desc']) };
}
