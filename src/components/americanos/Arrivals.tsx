/** Adds someone who comes late: with a tap if they are In the game, or by name. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { foldForSearch } from '@core/text';
import { MOST_PLAYERS, readNames } from '@core/tournament/americano';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { uniqBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useGamePlayers } from '@/hooks/americanos/useGamePlayers';
import { identityOf, lateArrival, type Arrival } from '@/services/americanos/lateArrival';
import { sendChange } from '@/services/americanos/outboxes';
import { Action, ItemRow, Panel, SvgIcon, TextField } from '../common';

interface Props {
  americano: Americano;
}

export default function Arrivals({ americano }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const isListed = ({ id, name }: Arrival): boolean =>
    americano.players.some(({ person }) =>
      id ? person.id === id : foldForSearch(person.name) === foldForSearch(name),
    );
  const others = useGamePlayers(americano.gameId).filter((person) => !isListed(person));

  function whyNotAdd(people: Arrival[]): string | undefined {
    if (people.length === 0) return t('Enter a name.');
    if (people.some(isListed) || uniqBy(people, identityOf).length < people.length)
      return t('Someone has this name already. Add an initial.');
    const isFull = americano.players.length + people.length > MOST_PLAYERS;
    return isFull ? t('At most {most} can play.', { most: MOST_PLAYERS }) : undefined;
  }

  async function add(people: Arrival[]): Promise<boolean> {
    const obstacle = whyNotAdd(people);
    setError(obstacle);
    if (obstacle) return false;
    for (const person of people)
      sendChange(americano, { kind: 'join', player: await lateArrival(americano, person) });
    return true;
  }

  async function addTyped(): Promise<void> {
    if (await add(readNames(typed).names.map(({ name }) => ({ id: null, name })))) setTyped('');
  }

  return (
    <Panel title={t('Arriving late')}>
      {others.map((person, at) => (
        <ItemRow
          key={person.id ?? at}
          person={person}
          title={person.name}
          end={<SvgIcon icon={accountPlus} />}
          onPress={() => add([person])}
        />
      ))}
      <TextField
        label={t('Name')}
        autoCapitalize="words"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        error={error}
      />
      <Action kind="tonal" label={t('Add player')} onPress={addTyped} />
    </Panel>
  );
}
