/** Everything that operators did, newest first. */
import { moderationApi } from '@core/api/moderation';
import history from '@iconify-icons/mdi/history';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import LogEntry from '@/components/moderation/LogEntry';
import { useServerList } from '@/hooks';

export default function ActionLogScreen(): ReactNode {
  return (
    <ListFrame
      title="Action log"
      source={useServerList(moderationApi.log, { query: {} })}
      keyOf={({ id }) => String(id)}
      renderItem={(action) => <LogEntry action={action} />}
      empty={{ icon: history, title: 'Nothing has been done yet' }}
    />
  );
}
