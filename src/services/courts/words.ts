import type { Offer } from '@core/api/courtShapes';
import { PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { formatMoney, percentOff, type Money } from '@core/money';
import { formatDayWith } from '../format';

const NO_BREAK_SPACE = '\u00A0';

export function formatOffer({ text, lastDay }: Offer): string {
  const end = `until ${formatDayWith(lastDay, { day: 'numeric', month: 'short' })}`;
  return `${text} · ${end.replaceAll(' ', NO_BREAK_SPACE)}`;
}

/** What a partner court charges members. */
export function formatClubPrice(price: Money | null): string {
  const saving = `${PARTNER_DISCOUNT_PERCENT}% off`;
  return price?.amount
    ? `Club ${formatMoney(percentOff(price, PARTNER_DISCOUNT_PERCENT))} · ${saving}`
    : `Club ${saving}`;
}
