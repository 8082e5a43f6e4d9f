/** The filters of the courts' list and map, in a bottom sheet. Both follow each change. */
import type { CourtFilters as Query } from '@core/api/courtShapes';
import { SURFACE_NAMES } from '@core/courts';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import type { ComponentProps, ReactNode } from 'react';
import { useAccount } from '@/hooks';
import TownFilter from '../../cities/TownFilter';
import { ChipChoices, FilterSheet, optionsFrom, Panel, SwitchRow } from '../../common';
import CourtOrder from './CourtOrder';

export type Filters = Omit<Query, 'name' | 'cityId'>;

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
  /** A map has none. */
  order?: ComponentProps<typeof CourtOrder>;
}

export default function CourtFilters({ value, onChange, order }: Props): ReactNode {
  const { pool } = useAccount();
  const anyOption = { value: null, label: t('Any') };
  const flag = (name: 'isCovered' | 'isLit' | 'isPartner', label: string): ReactNode => (
    <SwitchRow
      label={label}
      value={value[name] ?? false}
      onChange={(isOn) => onChange({ ...value, [name]: isOn || undefined })}
    />
  );

  function reset(): void {
    onChange({});
    order?.onChange(false);
  }

  return (
    <FilterSheet
      values={[...Object.values(value), order?.isNearestFirst]}
      doneLabel={t('Show courts')}
      onReset={reset}
    >
      {order && <CourtOrder {...order} />}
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
      <TownFilter
        onlyMyTown={value.onlyMyTown || undefined}
        onChange={(onlyMyTown) => onChange({ ...value, onlyMyTown })}
      />
      <Panel tight>
        {flag('isCovered', t('court::Covered'))}
        {flag('isLit', t('court::Floodlit'))}
        {pool === 'adult' && flag('isPartner', t('Club partner'))}
      </Panel>
    </FilterSheet>
  );
}
