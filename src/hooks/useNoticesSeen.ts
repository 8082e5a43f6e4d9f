import { noticesApi, type NoticeRef } from '@core/api/notices';
import { call } from '@/services/api/client';
import { useReportSeen } from './useSeen';
import { useServerData } from './useServerData';

export function useNoticesSeen(notices: NoticeRef[]): void {
  useReportSeen(
    notices.filter(({ isNew }) => isNew),
    (seen) => call(noticesApi.markSeen, { body: { ids: seen.map(({ id }) => id) } }),
  );
}

/** For whatever says all that this link's notices do. `SeenOnOpening` calls it for any address with an id. */
export function useLinkSeen(link: string | null): void {
  // The socket tells of every notice, so opening a screen is no reason to ask again.
  const { data } = useServerData(
    noticesApi.unseen,
    {},
    { enabled: link !== null, staleTime: Infinity },
  );
  const unseen = data ? [...data.items, ...data.earlier] : [];
  useNoticesSeen(unseen.filter((notice) => notice.link === link));
}
