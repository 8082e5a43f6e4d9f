/** An organiser invites the accounts behind an event's pasted names to claim their places. */
import type { Person } from '@core/api/fields';
import { linksApi, type ListedGuest } from '@core/api/links';
import { t } from '@core/language';
import accountCheck from '@iconify-icons/mdi/account-check-outline';
import { useState, type ReactNode } from 'react';
import { AppText, ListFrame } from '@/components/common';
import GuestTile from '@/components/links/GuestTile';
import ResultQuestion, { questionIn } from '@/components/matches/ResultQuestion';
import PlayerPicker from '@/components/players/PlayerPicker';
import { useServerList, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { reasonFor } from '@/services/api/reasonFor';
import { toast } from '@/stores/prompts';

interface Pairing {
  guest: ListedGuest;
  playerId: string;
  isSameMatch?: boolean;
}

async function sendClaimLink({ guest: { entryId, position }, ...body }: Pairing): Promise<void> {
  const params = { kind: 'draw', id: entryId } as const;
  const { code } = await call(linksApi.own, { params, query: { position } });
  await call(linksApi.send, { params: { code }, body });
}

export default function EventGuestsScreen({
  route,
  navigation,
}: ScreenProps<'EventGuests'>): ReactNode {
  const params = { id: route.params.id };
  const source = useServerList(linksApi.guests, { params });
  const [sought, setSought] = useState<ListedGuest>();
  const [pairing, setPairing] = useState<Pairing>();
  const [failure, setFailure] = useState<Error | null>(null);
  // An organiser who takes a place themselves may be asked about its results.
  const send = useTask(sendClaimLink, {
    onFailed: (error) => (questionIn(error) ? setFailure(error) : toast(reasonFor(error))),
  });

  function pair(wanted: Pairing): void {
    setFailure(null);
    setPairing(wanted);
    send.run(wanted);
  }

  function invite(guest: ListedGuest, { id }: Pick<Person, 'id'>): void {
    if (id) pair({ guest, playerId: id });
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
      <ResultQuestion
        question={questionIn(failure)}
        onAnswer={({ isSameMatch }) => pairing && pair({ ...pairing, isSameMatch })}
        onClose={() => setFailure(null)}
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
