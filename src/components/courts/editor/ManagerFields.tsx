/** What only a court's manager can say: how to book, when it is open and what it costs. */
import type { City } from '@core/api/cities';
import { t } from '@core/language';
import { currencyOf } from '@core/money';
import type { ReactNode } from 'react';
import { AppText, Panel, SwitchRow } from '../../common';
import ContactFields from '../../common/fields/ContactFields';
import FormText from '../../common/fields/FormText';
import MoneyField from '../../common/fields/MoneyField';
import type { Editing } from './editing';
import HoursField from './HoursField';
import PromotionFields from './PromotionFields';

export default function ManagerFields({ city, ...editing }: Editing & { city: City }): ReactNode {
  const { control, value, errors, change } = editing;
  return (
    <>
      <Panel title={t('Contact')}>
        <AppText tone="muted">{t('One is enough. Only signed-in adults see it.')}</AppText>
        <ContactFields control={control} />
        <FormText
          control={control}
          name="bookingUrl"
          label={t('Booking page (optional)')}
          hint={t('The web address where players book.')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Panel>
      <Panel title={t('Price and hours (optional)')}>
        <MoneyField
          label={t('Price per hour')}
          hint={t('For one court. Enter 0 if it’s free.')}
          currency={currencyOf(city.country)}
          value={value.price}
          error={errors.price?.amount?.message}
          onChange={change('price')}
        />
        <HoursField {...editing} />
      </Panel>
      <PromotionFields {...editing} timeZone={city.timeZone} />
      <Panel tight>
        <SwitchRow
          label={t('court::Published')}
          detail={
            value.isPublished ? t('Players can find it.') : t('Hidden: only you can open it.')
          }
          value={value.isPublished}
          onChange={change('isPublished')}
        />
      </Panel>
    </>
  );
}
