/** The filters of the player search, in a bottom sheet. The list follows each change. */
import {
  GOAL_NAMES,
  HIGHEST_LEVEL,
  LOWEST_LEVEL,
  SPORT_NAMES,
  type Goal,
  type Slot,
  type Sport,
} from '@core/profile';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState, type ReactNode } from 'react';
import { Action, ChipChoices, ChoiceChip, optionsFrom, Panel, Row, Sheet } from '../common';
import LevelStepper from '../profile/LevelStepper';
import WeekGrid from '../profile/WeekGrid';

export interface Filters {
  sport: Sport;
  minLevel: number;
  maxLevel: number;
  slots: Slot[];
  goal: Goal | null;
}

export const NO_FILTERS: Omit<Filters, 'sport'> = {
  minLevel: LOWEST_LEVEL,
  maxLevel: HIGHEST_LEVEL,
  slots: [],
  goal: null,
};

export function countFilters({ minLevel, maxLevel, slots, goal }: Filters): number {
  return [minLevel > LOWEST_LEVEL || maxLevel < HIGHEST_LEVEL, slots.length > 0, goal].filter(
    Boolean,
  ).length;
}

interface Props {
  value: Filters;
  onChange: (change: Partial<Filters>) => void;
}

export default function SearchFilters({ value, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const count = countFilters(value);
  return (
    <>
      <ChoiceChip
        icon={tune}
        label={count > 0 ? `Filters · ${count}` : 'Filters'}
        selected={count > 0}
        onPress={() => setOpen(true)}
      />
      <Sheet title="Filters" isOpen={isOpen} onClose={() => setOpen(false)}>
        <ChipChoices
          inline
          label="Sport"
          options={optionsFrom(SPORT_NAMES)}
          value={value.sport}
          onChange={(sport) => onChange({ sport })}
        />
        <Panel tight>
          <LevelStepper
            label="From level"
            value={value.minLevel}
            max={value.maxLevel}
            onChange={(minLevel) => onChange({ minLevel })}
          />
          <LevelStepper
            label="To level"
            value={value.maxLevel}
            min={value.minLevel}
            onChange={(maxLevel) => onChange({ maxLevel })}
          />
        </Panel>
        <ChipChoices
          inline
          label="Goal"
          options={[{ value: null, label: 'Any goal' }, ...optionsFrom(GOAL_NAMES)]}
          value={value.goal}
          onChange={(goal) => onChange({ goal })}
        />
        <Panel title="Free at any of these times">
          <WeekGrid slots={value.slots} onChange={(slots) => onChange({ slots })} />
        </Panel>
        <Row>
          <Action kind="outline" label="Reset" onPress={() => onChange(NO_FILTERS)} />
          <Action grow label="Show players" onPress={() => setOpen(false)} />
        </Row>
      </Sheet>
    </>
  );
}
