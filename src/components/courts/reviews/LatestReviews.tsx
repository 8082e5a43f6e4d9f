/** The newest few reviews on a court's page, and the way to the rest. */
import type { CourtDetail } from '@core/api/courtShapes';
import { reviewsApi } from '@core/api/reviews';
import { t } from '@core/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerList } from '@/hooks';
import { Action, Waiting } from '../../common';
import ReviewTile from './ReviewTile';

interface Props {
  court: CourtDetail;
}

const SHOWN = 3;

export default function LatestReviews({ court: { id, isMine } }: Props): ReactNode {
  const navigation = useNavigation();
  const source = useServerList(reviewsApi.list, { params: { id }, query: {} });
  if (!source.items) return <Waiting source={source} />;
  return (
    <>
      {source.items.slice(0, SHOWN).map((review) => (
        <ReviewTile key={review.id} review={review} canReply={isMine} />
      ))}
      {source.items.length > SHOWN && (
        <Action
          kind="outline"
          label={t('All reviews')}
          onPress={() => navigation.navigate('CourtReviews', { id })}
        />
      )}
    </>
  );
}
