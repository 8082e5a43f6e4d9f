/** A sheet that picks one player: from suggestions, from the city by name or, if allowed, a guest. */
import { travelApi } from '@core/api/club/travel';
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { playersApi } from '@core/api/players';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { differenceBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useDebounced, useServerData } from '@/hooks';
import { formatTraits } from '@/services/format';
import { Heading, ItemRow, Panel, SearchField, Sheet, Waiting, AppText } from '../common';

interface Props {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  sport: Sport;
  /** A guest comes without an id. */
  onPick: (person: Person) => void;
  /** Listed first, such as recent opponents. */
  suggestions?: { title: string; people: Person[] };
  takenIds?: (string | null | undefined)[];
  allowsGuest?: boolean;
  /** A typed name also finds players who don't list this sport. */
  allowsOtherSports?: boolean;
  /** Searches the members of this trip's city, in place of my own city. */
  trip?: { id: string; cityName: string };
}

function Candidates({
  sport,
  onPick,
  onClose,
  suggestions,
  takenIds = [],
  allowsGuest,
  allowsOtherSports,
  trip,
}: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const name = typed.trim();
  const query = { sport, name: useDebounced(name) };
  const atHome = useServerData(
    playersApi.search,
    { query },
    { keepPrevious: true, enabled: !trip },
  );
  const away = useServerData(
    travelApi.hosts,
    { params: { id: trip?.id ?? '' }, query },
    { keepPrevious: true, enabled: trip !== undefined },
  );
  const found = trip ? away : atHome;
  const searchesOtherSports = Boolean(allowsOtherSports && query.name);
  const inOtherSports = useServerData(
    matchesApi.playersOfOtherSports,
    { query },
    { enabled: searchesOtherSports },
  ).data?.items;

  const isFree = ({ id }: Person): boolean => id === null || !takenIds.includes(id);
  const suggested = (suggestions?.people ?? []).filter(
    (person) => isFree(person) && foldForSearch(person.name).includes(foldForSearch(name)),
  );
  const others =
    found.data?.items.filter(
      (player) => isFree(player) && !suggested.some(({ id }) => id === player.id),
    ) ?? [];

  const unlisted = differenceBy(
    inOtherSports ?? [],
    [...suggested, ...others],
    ({ id }) => id,
  ).filter(isFree);

  function pick(person: Person): void {
    onClose();
    onPick({ id: person.id, name: person.name, photoId: person.photoId });
  }

  return (
    <>
      <SearchField label={t('Search by name')} value={typed} onChange={setTyped} />
      {allowsGuest && name === '' && (
        <AppText tone="muted">{t('No account? Type their name to add a guest.')}</AppText>
      )}
      {suggestions && suggested.length > 0 && (
        <>
          <Heading>{suggestions.title}</Heading>
          <Panel tight>
            {suggested.map((person) => (
              <ItemRow
                key={person.id ?? person.name}
                person={person}
                title={person.name}
                detail={person.id ? undefined : t('Guest')}
                onPress={() => pick(person)}
              />
            ))}
          </Panel>
        </>
      )}
      {others.length > 0 && (
        <>
          <Heading>
            {trip ? t('Members in {city}', { city: trip.cityName }) : t('In your city')}
          </Heading>
          <Panel tight>
            {others.map((player) => (
              <ItemRow
                key={player.id}
                person={player}
                title={player.name}
                detail={formatTraits(player)}
                onPress={() => pick(player)}
              />
            ))}
          </Panel>
        </>
      )}
      {unlisted.length > 0 && (
        <>
          <Heading>{t('From other sports')}</Heading>
          <Panel tight>
            {unlisted.map((person) => (
              <ItemRow
                key={person.id}
                person={person}
                title={person.name}
                onPress={() => pick(person)}
              />
            ))}
          </Panel>
        </>
      )}
      {allowsGuest && name !== '' && (
        <Panel tight>
          <ItemRow
            icon={accountPlus}
            title={t('Add “{name}” as a guest', { name })}
            detail={t('For someone without an account')}
            onPress={() => pick({ id: null, name, photoId: null })}
          />
        </Panel>
      )}
      {!found.data && <Waiting source={found} />}
      {found.data && suggested.length + others.length + unlisted.length === 0 && (
        <AppText tone="muted">
          {trip
            ? t('No member in {city} matches.', { city: trip.cityName })
            : t('No player of your city matches.')}
        </AppText>
      )}
    </>
  );
}

export default function PlayerPicker(props: Props): ReactNode {
  return (
    <Sheet tall title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <Candidates {...props} />
    </Sheet>
  );
}
