/** The knockout. A large one is read a section of 16 lines at a time, opening where I am. */
import type { Tournament } from '@core/api/tournamentShapes';
import { involves, isUnplayed, type DrawView } from '@core/tournament';
import { chunk } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { ChipChoices, Column, Heading } from '../../common';
import { myEntryIds } from '../useTournament';
import BracketTree from './BracketTree';
import FixtureTile from './FixtureTile';

interface Props {
  event: Tournament;
  view: DrawView;
}

const MATCHES_IN_SECTION = 8;
const ROUNDS_IN_SECTION = Math.log2(MATCHES_IN_SECTION) + 1;
const HALVES = ['Top half', 'Bottom half'];

export default function Bracket({ event, view }: Props): ReactNode {
  const rounds = view.rounds.filter(({ stage }) => stage === 'knockout');
  const thirdPlace = view.fixtures.find(({ stage }) => stage === 'third-place');
  const [chosen, setChosen] = useState<{ round: number; section?: number }>(() => {
    const current = rounds.find(({ fixtures }) => fixtures.some(isUnplayed))?.round ?? Infinity;
    // A final alone shows nothing of how it was reached.
    return { round: Math.max(0, Math.min(current, rounds.length - 2)) };
  });

  const round = Math.min(chosen.round, rounds.length - 1);
  const sections = chunk(rounds[round].fixtures, MATCHES_IN_SECTION);
  const mine = myEntryIds(event);
  const mySection = sections.findIndex((own) => own.some((fixture) => involves(fixture, mine)));
  const section = Math.min(chosen.section ?? Math.max(0, mySection), sections.length - 1);
  const inView = rounds.slice(round, round + ROUNDS_IN_SECTION).map((whole) => ({
    ...whole,
    fixtures: chunk(whole.fixtures, whole.fixtures.length / sections.length)[section],
  }));

  return (
    <>
      <Column>
        {rounds.length > 1 && (
          <ChipChoices
            inline
            label="From"
            options={rounds.map(({ name }, at) => ({ value: at, label: name }))}
            value={round}
            onChange={(next) => setChosen({ round: next })}
          />
        )}
        {sections.length > 1 && (
          <ChipChoices
            inline
            label="Part of the draw"
            options={sections.map((_, at) => ({
              value: at,
              label: sections.length === HALVES.length ? HALVES[at] : `Section ${at + 1}`,
            }))}
            value={section}
            onChange={(next) => setChosen({ round, section: next })}
          />
        )}
      </Column>
      <BracketTree key={round} event={event} rounds={inView} />
      {thirdPlace && (
        <>
          <Heading>{thirdPlace.name}</Heading>
          <FixtureTile event={event} fixture={thirdPlace} />
        </>
      )}
    </>
  );
}
