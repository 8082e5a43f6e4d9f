/** The players I have blocked, each with a way to report them and to undo it. */
import { blocksApi } from '@core/api/blocks';
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import type { ReactNode } from 'react';
import UnblockAction from '@/components/chat/UnblockAction';
import { ItemRow, ListFrame, Panel } from '@/components/common';
import ReportAction from '@/components/common/ReportAction';
import { useServerList } from '@/hooks';
import { call } from '@/services/api/client';

export default function BlockedPlayersScreen(): ReactNode {
  return (
    <ListFrame
      title={t('Blocked players')}
      source={useServerList(blocksApi.list, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={(player) => (
        <Panel role="group" aria-label={player.name}>
          <ItemRow
            person={player}
            title={player.name}
            end={
              <ReportAction
                title={t('Report {name}', { name: player.name })}
                send={(body) => call(playersApi.report, { params: { id: player.id }, body })}
              />
            }
          />
          <UnblockAction playerId={player.id} />
        </Panel>
      )}
      empty={{
        icon: accountCancel,
        title: t('You haven’t blocked anyone'),
        message: t('To block a player, use the menu on their profile or in your chat with them.'),
      }}
    />
  );
}
