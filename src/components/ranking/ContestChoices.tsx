/** Picks the ranking to show. The player's own sports come first, each as it is usually played. */
import { t } from '@core/language';
import { DISCIPLINES, SPORTS, usualDiscipline, type Sport } from '@core/profile';
import { contestName, type ContestKind } from '@core/ranking';
import { sortBy, union } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ChipChoices } from '../common';

interface Props {
  value: ContestKind;
  onChange: (contest: ContestKind) => void;
}

export function contestsFor(ownSports: Sport[]): ContestKind[] {
  const all = union(ownSports, SPORTS).flatMap((sport) =>
    DISCIPLINES.map((discipline) => ({ sport, discipline })),
  );
  return sortBy(all, [
    ({ sport }) => !ownSports.includes(sport),
    ({ sport, discipline }) => discipline !== usualDiscipline(sport),
  ]);
}

export default function ContestChoices({ value, onChange }: Props): ReactNode {
  const contests = contestsFor(useAccount().sports);

  return (
    <ChipChoices
      inline
      label={t('Ranking')}
      options={contests.map((contest, index) => ({ value: index, label: contestName(contest) }))}
      value={contests.findIndex(
        ({ sport, discipline }) => sport === value.sport && discipline === value.discipline,
      )}
      onChange={(index) => onChange(contests[index])}
    />
  );
}
