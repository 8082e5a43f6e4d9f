/** The filters of the courts' list and map, in a bottom sheet. Both follow each change. */
import type { CourtFilters as Query } from '@core/api/courts';
import { SURFACE_NAMES } from '@core/courts';
import { SPORT_NAMES } from '@core/profile';
import tune from '@iconify-icons/mdi/tune-variant';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/hooks';
import {
  Action,
  ChipChoices,
  ChoiceChip,
  optionsFrom,
  Panel,
  Row,
  Sheet,
  SwitchRow,
} from '../../common';

export type Filters = Omit<Query, 'name' | 'cityId'>;

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

const ANY = { value: null, label: 'Any' };

export default function CourtFilters({ value, onChange }: Props): ReactNode {
  const { pool } = useAccount();
  const [isOpen, setOpen] = useState(false);
  const count = Object.values(value).filter(Boolean).length;
  const flag = (name: 'isCovered' | 'isLit' | 'isPartner', label: string): ReactNode => (
    <SwitchRow
      label={label}
      value={value[name] ?? false}
      onChange={(isOn) => onChange({ ...value, [name]: isOn || undefined })}
    />
  );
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
          label="Sport"
          options={[ANY, ...optionsFrom(SPORT_NAMES)]}
          value={value.sport ?? null}
          onChange={(sport) => onChange({ ...value, sport: sport ?? undefined })}
        />
        <ChipChoices
          label="Surface"
          options={[ANY, ...optionsFrom(SURFACE_NAMES)]}
          value={value.surface ?? null}
          onChange={(surface) => onChange({ ...value, surface: surface ?? undefined })}
        />
        <Panel tight>
          {flag('isCovered', 'Covered')}
          {flag('isLit', 'Floodlit')}
          {pool === 'adult' && flag('isPartner', 'Club partner')}
        </Panel>
        <Row>
          <Action kind="outline" label="Reset" onPress={() => onChange({})} />
          <Action grow label="Show courts" onPress={() => setOpen(false)} />
        </Row>
      </Sheet>
    </>
  );
}
