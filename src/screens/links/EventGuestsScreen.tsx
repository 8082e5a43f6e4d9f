/** An organiser invites the accounts behind an event's pasted names to claim their places. */
import type { Person } from '@core/api/fields';
import { linksApi, type ListedGuest } from '@core/api/links';
import { t } from '@core/language';
import accountCheck from '@iconify-icons/mdi/account-check-outline';
import { useState, type ReactNode } from 'react';
import { AppText, ListFrame } from '@/components/common';
import GuestTile from '@/components/links/GuestTile';
import PlayerPicker from '@/components/players/PlayerPicker';
import { useServerList, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

interface Pairing {
  guest: ListedGuest;
  playerId: string;
}

async function sendClaimLink({ guest: { entryId, position }, playerId }: Pairing): Promise<void> {
  const params = { kind: 'draw', id: entryId } as const;
  const { code } = await call(linksApi.own, { params, query: { position } });
  await call(linksApi.send, { params: { code }, body: { playerId } });
}

export default function EventGuestsScreen({
  route,
  navigation,
}: ScreenProps<'EventGuests'>): ReactNode {
  const params = { id: route.params.id };
  const source = useServerList(linksApi.guests, { params });
  const [sought, setSought] = useState<ListedGuest>();
  const send = useTask(sendClaimLink);

  function invite(guest: ListedGuest, { id }: Pick<Person, 'id'>): void {
    if (id) send.run({ guest, playerId: id });
  }

  return (
    <>
      <ListFrame
        title={t('Match names to accounts')}
        source={source}
        keyOf={({ entryId, position }) => entryId + position}
        header={
          <AppText tone="muted">
            {t('Each stays a guest until they accept. Their results then wait for confirmation.')}
          </AppText>
        }
        renderItem={(guest) => (
          <GuestTile
            guest={guest}
            onInvite={(player) => invite(guest, player)}
            onSearch={() => setSought(guest)}
          />
        )}
        empty={{
          icon: accountCheck,
          title: t('This event has no guests'),
          action: {
            label: t('See the event'),
            onPress: () => navigation.popTo('Tournament', params),
          },
        }}
      />
      {sought && source.firstPage && (
        <PlayerPicker
          isOpen
          allowsOtherSports
          title={t('Who is {name}?', { name: sought.listedAs.name })}
          sport={source.firstPage.sport}
          onClose={() => setSought(undefined)}
          onPick={(player) => invite(sought, player)}
        />
      )}
    </>
  );
}
