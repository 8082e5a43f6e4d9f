/** The filters of the player search, in a bottom sheet. The list follows each change. */
import { t } from '@core/language';
import {
  GENDER_NAMES,
  GOAL_NAMES,
  HIGHEST_LEVEL,
  LOWEST_LEVEL,
  SPORT_NAMES,
  type Gender,
  type Goal,
  type Slot,
  type Sport,
} from '@core/profile';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import TownFilter from '../cities/TownFilter';
import { ChipChoices, FilterSheet, optionsFrom, Panel } from '../common';
import LevelRangeFields from '../profile/LevelRangeFields';
import WeekGrid from '../profile/WeekGrid';

export interface Filters {
  sport: Sport;
  minLevel: number;
  maxLevel: number;
  slots: Slot[];
  goal: Goal | null;
  gender: Gender | null;
  onlyMyTown: true | undefined;
}

export const NO_FILTERS: Omit<Filters, 'sport'> = {
  minLevel: LOWEST_LEVEL,
  maxLevel: HIGHEST_LEVEL,
  slots: [],
  goal: null,
  gender: null,
  onlyMyTown: undefined,
};

export function filterValues({
  minLevel,
  maxLevel,
  slots,
  goal,
  gender,
  onlyMyTown,
}: Filters): unknown[] {
  return [
    minLevel > LOWEST_LEVEL || maxLevel < HIGHEST_LEVEL,
    slots.length > 0,
    goal,
    gender,
    onlyMyTown,
  ];
}

interface Props {
  value: Filters;
  onChange: (change: Partial<Filters>) => void;
}

export default function SearchFilters({ value, onChange }: Props): ReactNode {
  const { pool } = useAccount();
  return (
    <FilterSheet
      values={filterValues(value)}
      doneLabel={t('Show players')}
      onReset={() => onChange(NO_FILTERS)}
    >
      <ChipChoices
        label={t('Sport')}
        options={optionsFrom(SPORT_NAMES)}
        value={value.sport}
        onChange={(sport) => onChange({ sport })}
      />
      <TownFilter
        onlyMyTown={value.onlyMyTown}
        onChange={(onlyMyTown) => onChange({ onlyMyTown })}
      />
      <Panel tight>
        <LevelRangeFields
          labels={[t('From level'), t('To level')]}
          value={value}
          onChange={onChange}
        />
      </Panel>
      <ChipChoices
        label={t('Goal')}
        options={[{ value: null, label: t('Any goal') }, ...optionsFrom(GOAL_NAMES)]}
        value={value.goal}
        onChange={(goal) => onChange({ goal })}
      />
      {pool === 'adult' && (
        <ChipChoices
          label={t('Gender')}
          options={[{ value: null, label: t('Any gender') }, ...optionsFrom(GENDER_NAMES)]}
          value={value.gender}
          onChange={(gender) => onChange({ gender })}
        />
      )}
      <Panel title={t('Free at any of these times')}>
        <WeekGrid slots={value.slots} onChange={(slots) => onChange({ slots })} />
      </Panel>
    </FilterSheet>
  );
}
