/** What organising a new league costs; nothing while it is free. */
import { tournamentsApi } from '@core/api/tournaments';
import { LEAGUE_FEE_DISCOUNT_PERCENT } from '@core/club';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { Callout } from '../../common';

export default function LeaguePrice(): ReactNode {
  const quote = useServerData(tournamentsApi.leagueFee, {}).data?.quote;
  if (!quote) return null;
  const cost = t('Organising a league costs {price}, owed once it is published.', {
    price: formatMoney(quote.mine),
  });
  const discount =
    quote.mine.amount < quote.full.amount
      ? t('That is {percent}% off {price}, as a Club member.', {
          percent: LEAGUE_FEE_DISCOUNT_PERCENT,
          price: formatMoney(quote.full),
        })
      : t('Club members pay {percent}% less.', { percent: LEAGUE_FEE_DISCOUNT_PERCENT });
  return <Callout tone="caution" text={`${cost} ${discount}`} />;
}
