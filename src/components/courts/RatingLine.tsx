/** A court's average and how many rated it. */
import type { CourtSummary } from '@core/api/courtShapes';
import { writeRating } from '@core/courts';
import { t } from '@core/language';
import star from '@iconify-icons/mdi/star';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { SvgIcon, Row, AppText } from '../common';

interface Props {
  court: Pick<CourtSummary, 'ratingAverage' | 'ratingCount'>;
}

export default function RatingLine({ court: { ratingAverage, ratingCount } }: Props): ReactNode {
  const colors = useColors();
  if (ratingCount === 0) return <AppText tone="muted">{t('Not rated yet')}</AppText>;
  const average = writeRating(ratingAverage);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('{average} stars from {count, plural, one {# rating} other {# ratings}}', {
        average,
        count: ratingCount,
      })}
    >
      <SvgIcon icon={star} size={18} color={colors.star} />
      <AppText variant="labelLarge">{average}</AppText>
      <AppText tone="muted">({ratingCount})</AppText>
    </Row>
  );
}
