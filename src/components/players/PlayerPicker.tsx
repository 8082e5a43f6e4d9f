/** A sheet that picks one player: from suggestions, by name from my city and those around it or, if allowed, a guest. */
import { travelApi } from '@core/api/club/travel';
import type { Person } from '@core/api/fields';
import { matchesApi } from '@core/api/matches';
import { playersApi, type PlayerSummary } from '@core/api/players';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import { foldForSearch } from '@core/text';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import { differenceBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useAccount, useDebounced, useServerData } from '@/hooks';
import { otherTown } from '@/hooks/cities/useOtherTown';
import { dotted, formatTraits } from '@/services/format';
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
  /** For picking several, one after another. */
  staysOpen?: boolean;
  /** A typed name also finds players who don't list this sport. */
  allowsOtherSports?: boolean;
  /** Searches the members of this trip's city, in place of my own city. */
  trip?: { id: string; cityName: string };
}

interface SectionProps<Listed> {
  title: string;
  people: Listed[];
  detailOf?: (person: Listed) => string | undefined;
  onPick: (person: Listed) => void;
}

function Section<Listed extends Person>({
  title,
  people,
  detailOf,
  onPick,
}: SectionProps<Listed>): ReactNode {
  if (people.length === 0) return null;
  return (
    <>
      <Heading>{title}</Heading>
      <Panel tight>
        {people.map((person) => (
          <ItemRow
            key={person.id ?? person.name}
            person={person}
            title={person.name}
            detail={detailOf?.(person)}
            onPress={() => onPick(person)}
          />
        ))}
      </Panel>
    </>
  );
}

function Candidates({
  sport,
  onPick,
  onClose,
  suggestions,
  takenIds = [],
  allowsGuest,
  staysOpen,
  allowsOtherSports,
  trip,
}: Props): ReactNode {
  const account = useAccount();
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
  const nearby = useServerData(
    playersApi.search,
    { query: { ...query, inNeighbours: true } },
    { enabled: !trip && query.name.length > 1 },
  ).data?.items;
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
  const isOffered = (player: Person): boolean =>
    isFree(player) && !suggested.some(({ id }) => id === player.id);
  const others = found.data?.items.filter(isOffered) ?? [];
  const neighbours = nearby?.filter(isOffered) ?? [];
  const traitsAndTown = (player: PlayerSummary): string =>
    dotted(formatTraits(player), otherTown(account, player.town));

  const unlisted = differenceBy(
    inOtherSports ?? [],
    [...suggested, ...others, ...neighbours],
    ({ id }) => id,
  ).filter(isFree);

  function pick(person: Person): void {
    if (staysOpen) setTyped('');
    else onClose();
    onPick({ id: person.id, name: person.name, photoId: person.photoId });
  }

  return (
    <>
      <SearchField label={t('Search by name')} value={typed} onChange={setTyped} />
      {allowsGuest && name === '' && (
        <AppText tone="muted">{t('No account? Type their name to add a guest.')}</AppText>
      )}
      {suggestions && (
        <Section
          title={suggestions.title}
          people={suggested}
          detailOf={({ id }) => (id ? undefined : t('Guest'))}
          onPick={pick}
        />
      )}
      <Section
        title={trip ? t('Members in {city}', { city: trip.cityName }) : t('In your city')}
        people={others}
        detailOf={traitsAndTown}
        onPick={pick}
      />
      <Section
        title={t('In areas nearby')}
        people={neighbours}
        detailOf={traitsAndTown}
        onPick={pick}
      />
      <Section title={t('From other sports')} people={unlisted} onPick={pick} />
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
      {found.data &&
        suggested.length + others.length + neighbours.length + unlisted.length === 0 && (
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
