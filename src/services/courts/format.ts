import type { Offer } from '@core/api/courtShapes';
import { PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { t } from '@core/language';
import { formatMoney, percentOff, type Money } from '@core/money';
import { formatDayWith } from '../format';

const NO_BREAK_SPACE = '\u00A0';

export function formatOffer({ text, lastDay }: Offer): string {
  const end = t('until {day}', { day: formatDayWith(lastDay, { day: 'numeric', month: 'short' }) });
  return `${text} · ${end.replaceAll(' ', NO_BREAK_SPACE)}`;
}

/** What a partner court charges members. */
export function formatClubPrice(price: Money | null): string {
  const percent = PARTNER_DISCOUNT_PERCENT;
  return price?.amount
    ? t('Club {price} · {percent}% off', {
        price: formatMoney(percentOff(price, percent)),
        percent,
      })
    : t('Club {percent}% off', { percent });
}
