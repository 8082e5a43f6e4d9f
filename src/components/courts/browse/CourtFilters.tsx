/** The filters of the courts' list and map, in a bottom sheet. Both follow each change. */
import type { CourtFilters as Query } from '@core/api/courtShapes';
import { SURFACE_NAMES } from '@core/courts';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { ChipChoices, FilterSheet, optionsFrom, Panel, SwitchRow } from '../../common';

export type Filters = Omit<Query, 'name' | 'cityId'>;

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export default function CourtFilters({ value, onChange }: Props): ReactNode {
  const { pool } = useAccount();
  const anyOption = { value: null, label: t('Any') };
  const count = Object.values(value).filter(Boolean).length;
  const flag = (
    name: 'isCovered' | 'isLit' | 'isPartner' | 'onlyMyTown',
    label: string,
  ): ReactNode => (
    <SwitchRow
      label={label}
      value={value[name] ?? false}
      onChange={(isOn) => onChange({ ...value, [name]: isOn || undefined })}
    />
  );
  return (
    <FilterSheet count={count} doneLabel={t('Show courts')} onReset={() => onChange({})}>
      <ChipChoices
        label={t('Sport')}
        options={[anyOption, ...optionsFrom(SPORT_NAMES)]}
        value={value.sport ?? null}
        onChange={(sport) => onChange({ ...value, sport: sport ?? undefined })}
      />
      <ChipChoices
        label={t('Surface')}
        options={[anyOption, ...optionsFrom(SURFACE_NAMES)]}
        value={value.surface ?? null}
        onChange={(surface) => onChange({ ...value, surface: surface ?? undefined })}
      />
      <Panel tight>
        {flag('onlyMyTown', t('Only my town'))}
        {flag('isCovered', t('court::Covered'))}
        {flag('isLit', t('court::Floodlit'))}
        {pool === 'adult' && flag('isPartner', t('Club partner'))}
      </Panel>
    </FilterSheet>
  );
}
