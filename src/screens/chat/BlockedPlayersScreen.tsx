/** The players I have blocked, each with the button that undoes it. */
import { blocksApi } from '@core/api/blocks';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import type { ReactNode } from 'react';
import UnblockAction from '@/components/chat/UnblockAction';
import { ItemRow, ListFrame, Panel } from '@/components/common';
import { useServerList } from '@/hooks';

export default function BlockedPlayersScreen(): ReactNode {
  return (
    <ListFrame
      title="Blocked players"
      source={useServerList(blocksApi.list, { query: {} })}
      keyOf={({ id }) => id}
      renderItem={(player) => (
        <Panel role="group" aria-label={player.name}>
          <ItemRow
            person={player}
            title={player.name}
            end={<UnblockAction playerId={player.id} />}
          />
        </Panel>
      )}
      empty={{
        icon: accountCancel,
        title: 'You haven’t blocked anyone',
        message: 'To block a player, use the menu on their profile or in your chat with them.',
      }}
    />
  );
}
