/** The tables of the current round, or of a past one. */
import { t } from '@core/language';
import type { DrawView } from '@core/tournament';
import { useState, type ReactNode } from 'react';
import { ChipChoices } from '../../common';
import StandingsTable from './StandingsTable';

interface Props {
  view: DrawView;
  myEntryIds: string[];
}

export default function GroupTables({ view, myEntryIds }: Props): ReactNode {
  const [chosen, setChosen] = useState(Infinity);
  const current = view.pastRounds.length;
  const round = Math.min(chosen, current);
  const { groups } = view.pastRounds[round] ?? view;
  return (
    <>
      {current > 0 && (
        <ChipChoices
          inline
          label={t('Show')}
          options={view.rounds.map(({ name }, at) => ({ value: at, label: name })).reverse()}
          value={round}
          onChange={(next) => setChosen(next === current ? Infinity : next)}
        />
      )}
      {groups.map((group) => (
        <StandingsTable key={group.name} group={group} myEntryIds={myEntryIds} />
      ))}
    </>
  );
}
