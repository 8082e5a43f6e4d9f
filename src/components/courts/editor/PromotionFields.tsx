/** What draws players to a court: a description, a dated offer and the Club's discount. */
import { PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { LONGEST_OFFER_DAYS } from '@core/courts';
import { t } from '@core/language';
import { dayIn, daysAfter } from '@core/time';
import type { ReactNode } from 'react';
import { Panel, SwitchRow, TextField, WhenField } from '../../common';
import FormText from '../../common/fields/FormText';
import type { Editing } from './editing';

interface Props extends Editing {
  timeZone: string;
}

const USUAL_OFFER_DAYS = 14;

export default function PromotionFields({
  control,
  value: { offer, isPartner },
  errors,
  change,
  timeZone,
}: Props): ReactNode {
  const today = dayIn(timeZone, new Date());
  const setOffer = change('offer');
  return (
    <Panel title={t('Promote it (optional)')}>
      <FormText control={control} name="about" label={t('About the court')} multiline />
      <SwitchRow
        label={t('Run an offer')}
        detail={t('It shows on your card until its last day.')}
        value={offer !== null}
        onChange={(isOn) =>
          setOffer(isOn ? { text: '', lastDay: daysAfter(today, USUAL_OFFER_DAYS) } : null)
        }
      />
      {offer && (
        <>
          <TextField
            label={t('Offer')}
            hint={t('Such as “Second hour free before noon”.')}
            value={offer.text}
            error={errors.offer?.text?.message}
            onChangeText={(text) => setOffer({ ...offer, text })}
          />
          <WhenField
            mode="date"
            label={t('Last day')}
            value={offer.lastDay}
            min={today}
            max={daysAfter(today, LONGEST_OFFER_DAYS)}
            error={errors.offer?.lastDay?.message ?? errors.offer?.message}
            onChange={(lastDay) => setOffer({ ...offer, lastDay })}
          />
        </>
      )}
      <SwitchRow
        label={t('Club partner')}
        detail={t(
          'You give {percent}% off to members who show their card, and are listed in their perks.',
          { percent: PARTNER_DISCOUNT_PERCENT },
        )}
        value={isPartner}
        onChange={change('isPartner')}
      />
    </Panel>
  );
}
