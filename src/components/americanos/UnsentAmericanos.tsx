/** Those that were started without a connection, and that the server doesn't have yet. */
import { t } from '@core/language';
import { summarise } from '@core/tournament/americano';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { useAmericano } from '@/hooks/americanos/useAmericano';
import { startOutbox } from '@/services/americanos/outboxes';
import { Tag } from '../common';
import AmericanoTile from './AmericanoTile';

interface Props {
  /** Only this game's. */
  gameId?: string;
}

function UnsentTile({ id, isRefused }: { id: string; isRefused: boolean }): ReactNode {
  const me = useAccount();
  const americano = useAmericano(id).data;
  if (!americano) return null;
  const own = americano.players.find(({ person }) => person.id === me.id);
  return (
    <AmericanoTile
      americano={{ ...americano, ...summarise(americano, own?.id) }}
      status={
        isRefused ? (
          <Tag tone="error" label={t('Not sent')} />
        ) : (
          <Tag tone="caution" icon={cloudUpload} label={t('Waiting to send')} />
        )
      }
    />
  );
}

export default function UnsentAmericanos({ gameId }: Props): ReactNode {
  return startOutbox
    .useItems()
    .filter(({ payload }) => !gameId || payload.gameId === gameId)
    .map(({ id, refusal }) => <UnsentTile key={id} id={id} isRefused={refusal !== null} />);
}
