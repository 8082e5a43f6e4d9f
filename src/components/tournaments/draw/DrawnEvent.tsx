/** An event that has its draw: matches, tables, bracket and details, one at a time. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { addsRounds, takesEntries } from '@core/tournament';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { drawViewOf } from '@/services/tournaments/drawView';
import { myEntryIds } from '@/services/tournaments/entries';
import { Callout, chosenOption, Segments } from '../../common';
import EventDetails from '../details/EventDetails';
import OrderRow from '../order/OrderRow';
import Brackets from './Brackets';
import ChampionBanner from './ChampionBanner';
import CurrentRound from './CurrentRound';
import FixtureList from './FixtureList';
import FixtureTile from './FixtureTile';
import GroupTables from './GroupTables';
import NextFixtures from './NextFixtures';

interface Props {
  event: Tournament;
  part: string | undefined;
  onChangePart: (part: string) => void;
}

export default function DrawnEvent({ event, part, onChangePart }: Props): ReactNode {
  const view = drawViewOf(event);
  const round = addsRounds(event) ? view.rounds.at(-1) : undefined;
  const tablesName = view.groups.length > 1 ? t('Groups') : t('standings::Table');
  const parts = compact([
    { value: 'matches', label: t('Matches') },
    view.groups.length > 0 && {
      value: 'groups',
      label: round ? t('Boxes') : tablesName,
    },
    view.rounds.some(({ stage }) => stage === 'knockout') && {
      value: 'bracket',
      label: t('Bracket'),
    },
    { value: 'details', label: t('Details') },
  ]);
  const isEntering =
    takesEntries(event) &&
    event.entries.some(({ isMine, state }) => isMine && (state === 'asked' || state === 'invited'));
  const shown = chosenOption(parts, part ?? (isEntering ? 'details' : undefined));
  return (
    <>
      <ChampionBanner event={event} />
      {event.isCutShort && (
        <Callout text={round ? t('This event is over.') : t('This event was ended early.')} />
      )}
      {round && event.status === 'running' && <CurrentRound event={event} round={round} />}
      <NextFixtures event={event} />
      <OrderRow event={event} />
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
      {shown === 'groups' && <GroupTables view={view} myEntryIds={myEntryIds(event)} />}
      {shown === 'bracket' && <Brackets event={event} view={view} />}
      {shown === 'details' && <EventDetails event={event} />}
    </>
  );
}
