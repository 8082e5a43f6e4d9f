/** Which of a sport's tables to show, in a bottom sheet. The list follows each change. */
import { t } from '@core/language';
import { DISCIPLINE_NAMES, usualDiscipline } from '@core/profile';
import { recentSeasons, tableName, type ContestKind } from '@core/ranking';
import { dayIn } from '@core/time';
import type { ComponentProps, ReactNode } from 'react';
import { useAccount } from '@/hooks';
import TownFilter from '../cities/TownFilter';
import { ChipChoices, FilterSheet, optionsFrom } from '../common';

interface Props {
  contest: ContestKind;
  onContest: (contest: ContestKind) => void;
  season: number | undefined;
  onSeason: (season: number | undefined) => void;
  town: ComponentProps<typeof TownFilter>;
}

export default function RankingFilters({
  contest: { sport, discipline },
  onContest,
  season,
  onSeason,
  town,
}: Props): ReactNode {
  const seasons = [undefined, ...recentSeasons(dayIn(useAccount().city.timeZone, new Date()))];

  function reset(): void {
    onContest({ sport, discipline: usualDiscipline(sport) });
    onSeason(undefined);
    town.onChange(undefined);
  }

  return (
    <FilterSheet
      values={[discipline !== usualDiscipline(sport), season, town.onlyMyTown]}
      doneLabel={t('Show players')}
      onReset={reset}
    >
      <ChipChoices
        label={t('Ranking')}
        options={optionsFrom(DISCIPLINE_NAMES)}
        value={discipline}
        onChange={(chosen) => onContest({ sport, discipline: chosen })}
      />
      <ChipChoices
        label={t('ranking::Table')}
        options={seasons.map((each) => ({ value: each ?? null, label: tableName(each) }))}
        value={season ?? null}
        onChange={(chosen) => onSeason(chosen ?? undefined)}
      />
      <TownFilter {...town} />
    </FilterSheet>
  );
}
