/** The tables of the current round, or of a past one. */
import { t } from '@core/language';
import type { DrawView, GroupView } from '@core/tournament';
import { partition } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { ChipChoices } from '../../common';
import GrowingList from '../../common/GrowingList';
import StandingsTable from './StandingsTable';

interface Props {
  view: DrawView;
  myEntryIds: string[];
}

const MOST_GROUPS_IN_ORDER = 4;

/** Among many, my own comes first. */
function inOrderFor(myEntryIds: string[], groups: GroupView[]): GroupView[] {
  if (groups.length <= MOST_GROUPS_IN_ORDER) return groups;
  return partition(groups, ({ rows }) => rows.some(({ id }) => myEntryIds.includes(id))).flat();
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
      <GrowingList key={round} sections={inOrderFor(myEntryIds, groups)} rowsAtOnce={10}>
        {(group) => <StandingsTable key={group.name} group={group} myEntryIds={myEntryIds} />}
      </GrowingList>
    </>
  );
}
