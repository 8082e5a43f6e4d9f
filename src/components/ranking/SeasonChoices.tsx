/** Switches between the ranking and the latest season tables. */
import { t } from '@core/language';
import { recentSeasons, tableName } from '@core/ranking';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { Segments } from '../common';

interface Props {
  value: number | undefined;
  onChange: (season: number | undefined) => void;
}

export default function SeasonChoices({ value, onChange }: Props): ReactNode {
  const seasons = [undefined, ...recentSeasons(dayIn(useAccount().city.timeZone, new Date()))];
  return (
    <Segments
      label={t('ranking::Table')}
      options={seasons.map((season) => ({ value: String(season), label: tableName(season) }))}
      value={String(value)}
      onChange={(chosen) => onChange(seasons.find((season) => String(season) === chosen))}
    />
  );
}
