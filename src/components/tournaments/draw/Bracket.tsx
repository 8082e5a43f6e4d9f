/** One bracket. A large one is read a section of 16 lines at a time, opening where I am. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { bracketSections, involves, isUnplayed, type RoundView } from '@core/tournament';
import { useState, type ReactNode } from 'react';
import { myEntryIds } from '@/services/tournaments/entries';
import { ChipChoices, Column } from '../../common';
import BracketTree from './BracketTree';

interface Props {
  event: Tournament;
  rounds: RoundView[];
}

export default function Bracket({ event, rounds }: Props): ReactNode {
  const [chosen, setChosen] = useState<{ round: number; section?: number }>(() => {
    const current = rounds.find(({ fixtures }) => fixtures.some(isUnplayed))?.round ?? Infinity;
    // A final alone shows nothing of how it was reached.
    return { round: Math.max(0, Math.min(current, rounds.length - 2)) };
  });

  const round = Math.min(chosen.round, rounds.length - 1);
  const sections = bracketSections(rounds.slice(round));
  const mine = myEntryIds(event);
  const mySection = sections.findIndex((own) =>
    own.rounds[0].fixtures.some((fixture) => involves(fixture, mine)),
  );
  const section = Math.min(chosen.section ?? Math.max(0, mySection), sections.length - 1);

  return (
    <>
      <Column>
        {rounds.length > 1 && (
          <ChipChoices
            inline
            label={t('round::From')}
            options={rounds.map(({ name }, at) => ({ value: at, label: name }))}
            value={round}
            onChange={(next) => setChosen({ round: next })}
          />
        )}
        {sections.length > 1 && (
          <ChipChoices
            inline
            label={t('Part of the draw')}
            options={sections.map(({ name }, at) => ({ value: at, label: name }))}
            value={section}
            onChange={(next) => setChosen({ round, section: next })}
          />
        )}
      </Column>
      <BracketTree key={`${round} ${section}`} event={event} rounds={sections[section].rounds} />
    </>
  );
}
