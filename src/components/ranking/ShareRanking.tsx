/** Shares the link at which anyone can read the city's adult ranking. */
import { requestFor } from '@core/api/endpoint';
import { rankingApi } from '@core/api/ranking';
import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import type { ReactNode } from 'react';
import { useAccount, useTask } from '@/hooks';
import { usePublicUrl } from '@/hooks/usePublicUrl';
import { shareText } from '@/services/device/share';
import { IconAction } from '../common';

interface Props {
  contest: ContestKind;
  season?: number;
}

export default function ShareRanking({ contest, season }: Props): ReactNode {
  const params = { ...contest, cityId: useAccount().city.id };
  const publicUrl = usePublicUrl();
  const sharing = useTask(() =>
    shareText(publicUrl + requestFor(rankingApi.publicPage, { params, query: { season } }).url),
  );
  return (
    <IconAction
      icon={shareVariant}
      label={t('Share this ranking')}
      onPress={sharing.run}
      disabled={!publicUrl}
    />
  );
}
