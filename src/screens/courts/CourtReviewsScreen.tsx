/** All of a court's reviews, the newest first. */
import { courtsApi } from '@core/api/courts';
import { reviewsApi } from '@core/api/reviews';
import { t } from '@core/language';
import starOutline from '@iconify-icons/mdi/star-outline';
import type { ReactNode } from 'react';
import { ListFrame } from '@/components/common';
import RatingsPanel from '@/components/courts/reviews/RatingsPanel';
import ReviewTile from '@/components/courts/reviews/ReviewTile';
import { useServerData, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function CourtReviewsScreen({ route }: ScreenProps<'CourtReviews'>): ReactNode {
  const params = { id: route.params.id };
  const court = useServerData(courtsApi.get, { params }).data;
  return (
    <ListFrame
      title={court?.name ?? t('Reviews')}
      source={useServerList(reviewsApi.list, { params, query: {} })}
      header={court && <RatingsPanel court={court} />}
      keyOf={({ id }) => id}
      renderItem={(review) => <ReviewTile review={review} canReply={court?.isMine ?? false} />}
      empty={{ icon: starOutline, title: t('No reviews yet') }}
    />
  );
}
