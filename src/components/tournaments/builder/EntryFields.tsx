/** Who may enter, how many, and for how much. */
import { EARLY_ACCESS_HOURS, PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { t } from '@core/language';
import { currencyOf } from '@core/money';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { Column, Panel, SwitchRow } from '../../common';
import MoneyField from '../../common/fields/MoneyField';
import LevelRangeFields from '../../profile/LevelRangeFields';
import type { FieldProps } from './fieldProps';
import PlacesField from './PlacesField';

export default function EntryFields({ form, value, change }: FieldProps): ReactNode {
  const { city } = useAccount();
  const { errors } = form.formState;
  const isForAdults = value.ageBand === 'adult';
  return (
    <Panel title={t('event::Entry')}>
      <PlacesField value={value} change={change} error={errors.places?.message} />
      <MoneyField
        label={t('Entry fee')}
        currency={currencyOf(city.country)}
        value={value.fee}
        error={errors.fee?.amount?.message}
        hint={t('Entrants pay you directly. Leave it empty if it’s free.')}
        onChange={(fee) => change({ fee })}
      />
      <Column>
        <LevelRangeFields value={value} onChange={change} />
        {isForAdults && value.fee && (
          <SwitchRow
            label={t('Club partner')}
            detail={t('Members pay {percent}% less, and find it among their perks.', {
              percent: PARTNER_DISCOUNT_PERCENT,
            })}
            value={value.isPartner}
            onChange={(isPartner) => change({ isPartner })}
          />
        )}
        {isForAdults && (
          <SwitchRow
            label={t('Early access')}
            detail={t('Only Club members see it for its first {hours} hours.', {
              hours: EARLY_ACCESS_HOURS,
            })}
            value={value.hasEarlyAccess}
            onChange={(hasEarlyAccess) => change({ hasEarlyAccess })}
          />
        )}
      </Column>
    </Panel>
  );
}
