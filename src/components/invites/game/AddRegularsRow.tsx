/** Picks regulars one after another, in a sheet that stays open. */
import type { Person } from '@core/api/fields';
import { gamesApi } from '@core/api/games';
import { t } from '@core/language';
import { callName } from '@core/text';
import accountMultiplePlus from '@iconify-icons/mdi/account-multiple-plus-outline';
import { useState, type ReactNode } from 'react';
import { useTask } from '@/hooks';
import { call } from '@/services/api/client';
import type { OpenMatch } from '@/services/invites/openMatch';
import { toast } from '@/stores/prompts';
import { ItemRow } from '../../common';
import GuestPicker from '../GuestPicker';

interface Props {
  game: OpenMatch;
}

export default function AddRegularsRow({ game }: Props): ReactNode {
  const [isPicking, setPicking] = useState(false);
  const add = useTask(async (player: Person) => {
    if (!player.id) return;
    await call(gamesApi.addRegular, { params: { id: game.id, playerId: player.id } });
    toast(t('We’ll ask {name} every week.', { name: callName(player) }));
  });
  return (
    <>
      <ItemRow
        icon={accountMultiplePlus}
        title={t('Add regulars')}
        detail={t('Each week we ask them who’s in.')}
        onPress={() => setPicking(true)}
      />
      <GuestPicker
        staysOpen
        title={t('Add regulars')}
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        sport={game.sport}
        city={game.city}
        takenIds={game.others.filter(({ isRegular }) => isRegular).map(({ id }) => id)}
        onPick={add.run}
      />
    </>
  );
}
