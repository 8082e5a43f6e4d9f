/** A court's name, and what can be played there on what. */
import { SURFACE_NAMES } from '@core/courts';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import type { ReactNode } from 'react';
import { ChipChoices, Column, optionsFrom, Panel, SwitchRow } from '../../common';
import FormText from '../../common/fields/FormText';
import type { Editing } from './editing';

export default function FeatureFields({ control, value, errors, change }: Editing): ReactNode {
  return (
    <Panel>
      <FormText control={control} name="name" label={t('Name')} autoCapitalize="words" />
      <ChipChoices
        label={t('Sports')}
        options={optionsFrom(SPORT_NAMES)}
        value={value.sports}
        error={errors.sports?.message}
        onChange={change('sports')}
      />
      <ChipChoices
        label={t('Surfaces')}
        options={optionsFrom(SURFACE_NAMES)}
        value={value.surfaces}
        error={errors.surfaces?.message}
        onChange={change('surfaces')}
      />
      <Column>
        <SwitchRow
          label={t('court::Covered')}
          value={value.isCovered}
          onChange={change('isCovered')}
        />
        <SwitchRow label={t('court::Floodlit')} value={value.isLit} onChange={change('isLit')} />
      </Column>
    </Panel>
  );
}
