/** An event's matches, round by round: those to play, the results, or one entrant's. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t, translatedTable } from '@core/language';
import { foldForSearch } from '@core/text';
import {
  involves,
  isUnplayed,
  type DrawView,
  type FixtureView,
  type RoundView,
} from '@core/tournament';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { Fragment, useState, type ReactNode } from 'react';
import { myEntryIds } from '@/services/tournaments/entries';
import { ChipChoices, optionsFrom, StatusMessage, SearchField } from '../../common';
import GrowingList from '../../common/GrowingList';
import FixtureTile from './FixtureTile';
import RoundHeading from './RoundHeading';

interface Props {
  event: Tournament;
  view: DrawView;
}

const FILTER_NAMES = translatedTable(() => ({
  unplayed: t('To play'),
  played: t('Results'),
  mine: t('matches::Mine'),
}));
type Filter = keyof typeof FILTER_NAMES;

const SEARCHED_FROM_ENTRANTS = 9;

/** What tells a fixture from the others of its round. */
function captionOf({ groupName, name }: FixtureView, { groups, rounds }: DrawView): string {
  if (groupName) return groups.length > 1 ? groupName : '';
  return rounds.some((round) => round.name === name) ? '' : name;
}

interface Section {
  round: RoundView;
  rows: FixtureView[];
}

/** An order of play may put a later round first. */
function soonestFirst(sections: Section[]): Section[] {
  if (sections.some(({ rows }) => rows.some(({ startsAt }) => !startsAt))) return sections;
  return sortBy(
    sections.map(({ round, rows }) => ({ round, rows: sortBy(rows, ['startsAt']) })),
    [({ rows }) => rows[0]?.startsAt ?? ''],
  );
}

export default function FixtureList({ event, view }: Props): ReactNode {
  const [chosen, setChosen] = useState<Filter>();
  const [typed, setTyped] = useState('');
  const mine = myEntryIds(event);
  const filter = chosen ?? (event.status === 'finished' ? 'played' : 'unplayed');
  const sought = foldForSearch(typed);
  const isSought = memoize((name: string) => foldForSearch(name).includes(sought));

  function isListed(fixture: FixtureView): boolean {
    const { a, b } = fixture;
    if (a.isBye || b.isBye) return false;
    if (sought && !isSought(a.name) && !isSought(b.name)) return false;
    return filter === 'mine'
      ? involves(fixture, mine)
      : isUnplayed(fixture) === (filter === 'unplayed');
  }

  const rounds = filter === 'played' ? [...view.rounds].reverse() : view.rounds;
  const listed = rounds.map((round) => ({ round, rows: round.fixtures.filter(isListed) }));
  const sections = filter === 'played' ? listed : soonestFirst(listed);

  return (
    <>
      <ChipChoices
        inline
        label={t('Show')}
        options={optionsFrom(FILTER_NAMES).filter(
          ({ value }) => value !== 'mine' || mine.length > 0,
        )}
        value={filter}
        onChange={setChosen}
      />
      {event.entrantCount >= SEARCHED_FROM_ENTRANTS && (
        <SearchField label={t('Find a name')} value={typed} onChange={setTyped} />
      )}
      <GrowingList key={`${filter} ${sought}`} sections={sections} rowsAtOnce={6}>
        {({ round, rows }) => (
          <Fragment key={round.name}>
            <RoundHeading event={event} round={round} />
            {rows.map((fixture) => (
              <FixtureTile
                key={fixture.no}
                event={event}
                fixture={fixture}
                caption={captionOf(fixture, view)}
              />
            ))}
          </Fragment>
        )}
      </GrowingList>
      {sections.every(({ rows }) => rows.length === 0) && (
        <StatusMessage
          icon={scoreboard}
          title={filter === 'played' && !sought ? t('No results yet') : t('No matches here')}
          action={{
            label: t('Show the others'),
            kind: 'tonal',
            onPress: () =>
              sought ? setTyped('') : setChosen(filter === 'unplayed' ? 'played' : 'unplayed'),
          }}
        />
      )}
    </>
  );
}
