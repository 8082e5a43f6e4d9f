/** What an hour costs and, at a partner, what it costs a Club member. */
import type { CourtSummary } from '@core/api/courtShapes';
import { writeHourlyPrice } from '@core/courts';
import starFourPoints from '@iconify-icons/mdi/star-four-points';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { formatClubPrice } from '@/services/courts/format';
import { Row, Tag, AppText } from '../common';

interface Props {
  court: Pick<CourtSummary, 'price' | 'isPartner'>;
}

export default function PriceLine({ court: { price, isPartner } }: Props): ReactNode {
  const { pool, isMember } = useAccount();
  // Youth can't join the Club, so it isn't advertised to them.
  const hasClubPrice = isPartner && pool === 'adult' && price?.amount !== 0;
  if (!price && !hasClubPrice) return null;
  return (
    <Row wrap>
      {price && <AppText variant="titleSmall">{writeHourlyPrice(price)}</AppText>}
      {hasClubPrice && (
        <Tag
          tone={isMember ? 'ball' : 'mint'}
          icon={starFourPoints}
          label={formatClubPrice(price)}
        />
      )}
    </Row>
  );
}
