/** Everything that I have been told, latest first. */
import { noticesApi } from '@core/api/notices';
import { t } from '@core/language';
import bell from '@iconify-icons/mdi/bell-outline';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import NoticeTile from '@/components/notices/NoticeTile';
import { useFindPlayers } from '@/hooks/invites/useFindPlayers';
import { useAccount, useServerList } from '@/hooks';
import { useNoticesSeen } from '@/hooks/useNoticesSeen';
import { useWasNew } from '@/hooks/useSeen';

export default function NoticesScreen(): ReactNode {
  const { isPlayer } = useAccount();
  const findPlayers = useFindPlayers();
  const source = useServerList(noticesApi.list, { query: {} });
  const notices = source.items ?? [];
  const wasNew = useWasNew(notices);
  useNoticesSeen(notices);
  return (
    <ListFrame
      title={t('Notices')}
      source={source}
      keyOf={({ id }) => id}
      renderItem={(notice) => <NoticeTile notice={notice} isNew={wasNew(notice)} />}
      empty={{
        icon: bell,
        title: t('No notices yet'),
        message: isPlayer
          ? t('Invites, answers and results to confirm arrive here.')
          : t('Whatever needs your attention arrives here.'),
        action: isPlayer ? findPlayers : undefined,
      }}
    />
  );
}
