/** Everything that operators did, newest first. */
import { moderationApi } from '@core/api/moderation';
import { t } from '@core/language';
import history from '@iconify-icons/mdi/history';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import LogEntry from '@/components/moderation/LogEntry';
import { useServerList } from '@/hooks';

export default function ActionLogScreen(): ReactNode {
  return (
    <ListFrame
      title={t('Action log')}
      source={useServerList(moderationApi.log, { query: {} })}
      keyOf={({ id }) => String(id)}
      renderItem={(action) => <LogEntry action={action} />}
      empty={{ icon: history, title: t('Nothing has been done yet') }}
    />
  );
}
