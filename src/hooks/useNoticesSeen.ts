import { noticesApi, type Notice } from '@core/api/notices';
import { call } from '@/services/api/client';
import { useReportSeen } from './useSeen';
import { useServerData } from './useServerData';

export function useNoticesSeen(notices: Notice[]): void {
  useReportSeen(
    notices.filter(({ isNew }) => isNew),
    (seen) => call(noticesApi.markSeen, { body: { ids: seen.map(({ id }) => id) } }),
  );
}

/** For a screen that says all that its notices do: opening it, by any way, counts as seeing them. */
export function useLinkSeen(link: string): void {
  const unseen = useServerData(noticesApi.unseen, {}).data?.items ?? [];
  useNoticesSeen(unseen.filter((notice) => notice.link === link));
}
