/** The organiser's two ways to add entrants: picking them, or pasting a list. */
import type { Person } from '@core/api/fields';
import { entriesApi } from '@core/api/tournamentEntries';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { PLAYERS_PER_SIDE } from '@core/profile';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import clipboardText from '@iconify-icons/mdi/clipboard-text-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { toEntryPlayer } from '@/services/tournaments/entries';
import { Action, ItemRow, Panel, Row } from '../../common';
import PlayerPicker from '../../players/PlayerPicker';

interface Props {
  event: Tournament;
}

export default function AddEntrants({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const [isPicking, setPicking] = useState(false);
  const [firstOfPair, setFirstOfPair] = useState<Person>();
  const add = useAction(entriesApi.add, { onDone: () => setFirstOfPair(undefined) });
  const params = { id: event.id };

  function pick(person: Person): void {
    const players = (firstOfPair ? [firstOfPair, person] : [person]).map(toEntryPlayer);
    if (players.length < PLAYERS_PER_SIDE[event.discipline]) setFirstOfPair(person);
    else add.run({ params, body: { entrants: [{ players }] } });
  }

  return (
    <>
      {firstOfPair ? (
        <Panel>
          <ItemRow person={firstOfPair} title={firstOfPair.name} detail={t('Needs a partner')} />
          <Row>
            <Action
              grow
              kind="outline"
              label={t('Cancel')}
              onPress={() => setFirstOfPair(undefined)}
            />
            <Action
              grow
              label={t('Choose partner')}
              isBusy={add.isBusy}
              onPress={() => setPicking(true)}
            />
          </Row>
        </Panel>
      ) : (
        <Row>
          {event.ageBand === 'adult' && (
            <Action
              grow
              kind="tonal"
              icon={accountPlus}
              label={event.discipline === 'doubles' ? t('Add a pair') : t('Add a player')}
              isBusy={add.isBusy}
              onPress={() => setPicking(true)}
            />
          )}
          <Action
            grow
            kind="tonal"
            icon={clipboardText}
            label={t('Paste a list')}
            onPress={() => navigation.navigate('ImportEntrants', params)}
          />
        </Row>
      )}
      <PlayerPicker
        allowsGuest
        title={firstOfPair ? t('Choose their partner') : t('Choose a player')}
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        sport={event.sport}
        suggestions={{ title: t('You'), people: account.isPlayer ? [account] : [] }}
        takenIds={[
          firstOfPair?.id,
          ...event.entries.flatMap(({ players }) => players.map(({ id }) => id)),
        ]}
        onPick={pick}
      />
    </>
  );
}
