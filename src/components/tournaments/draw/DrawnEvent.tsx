/** An event that has its draw: matches, tables, bracket and details, one at a time. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { myEntryIds } from '@/services/tournaments/entries';
import { Callout, chosenOption, Segments } from '../../common';
import EventDetails from '../details/EventDetails';
import { useDrawView } from '@/hooks/tournaments/useTournament';
import Bracket from './Bracket';
import ChampionBanner from './ChampionBanner';
import FixtureList from './FixtureList';
import FixtureTile from './FixtureTile';
import NextFixtures from './NextFixtures';
import StandingsTable from './StandingsTable';

interface Props {
  event: Tournament;
  part: string | undefined;
  onChangePart: (part: string) => void;
}

export default function DrawnEvent({ event, part, onChangePart }: Props): ReactNode {
  const view = useDrawView(event);
  const parts = compact([
    { value: 'matches', label: t('Matches') },
    view.groups.length > 0 && {
      value: 'groups',
      label: view.groups.length > 1 ? t('Groups') : t('standings::Table'),
    },
    view.rounds.some(({ stage }) => stage === 'knockout') && {
      value: 'bracket',
      label: t('Bracket'),
    },
    { value: 'details', label: t('Details') },
  ]);
  const shown = chosenOption(parts, part);
  return (
    <>
      <ChampionBanner event={event} />
      {event.isCutShort && <Callout text={t('This event was ended early.')} />}
      <NextFixtures event={event} />
      {event.disputed.map((no) => (
        <FixtureTile
          key={no}
          event={event}
          fixture={view.fixtures[no]}
          caption={view.fixtures[no].name}
        />
      ))}
      <Segments
        label={t('Part of the event')}
        options={parts}
        value={shown}
        onChange={onChangePart}
      />
      {shown === 'matches' && <FixtureList event={event} view={view} />}
      {shown === 'groups' &&
        view.groups.map((group) => (
          <StandingsTable key={group.name} group={group} myEntryIds={myEntryIds(event)} />
        ))}
      {shown === 'bracket' && <Bracket event={event} view={view} />}
      {shown === 'details' && <EventDetails event={event} />}
    </>
  );
}
