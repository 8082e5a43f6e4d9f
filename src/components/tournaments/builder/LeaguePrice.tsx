/** What organising a new league costs; nothing while it is free. */
import { tournamentsApi } from '@core/api/tournaments';
import { LEAGUE_FEE_DISCOUNT_PERCENT } from '@core/club';
import { formatMoney } from '@core/money';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { Callout } from '../../common';

export default function LeaguePrice(): ReactNode {
  const quote = useServerData(tournamentsApi.leagueFee, {}).data?.quote;
  if (!quote) return null;
  const discount =
    quote.mine.amount < quote.full.amount
      ? `That is ${LEAGUE_FEE_DISCOUNT_PERCENT}% off ${formatMoney(quote.full)}, as a Club member.`
      : `Club members pay ${LEAGUE_FEE_DISCOUNT_PERCENT}% less.`;
  return (
    <Callout
      tone="caution"
      text={`Organising a league costs ${formatMoney(quote.mine)}, owed once it is published. ${discount}`}
    />
  );
}
