/** The buttons in a court's top bar: share its public page, and edit or report it. */
import { courtsApi } from '@core/api/courts';
import type { CourtDetail } from '@core/api/courtShapes';
import { requestFor } from '@core/api/endpoint';
import { t } from '@core/language';
import pencil from '@iconify-icons/mdi/pencil-outline';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { usePublicUrl } from '@/hooks/usePublicUrl';
import { call } from '@/services/api/client';
import { shareText } from '@/services/device/share';
import { IconAction } from '../../common';
import ReportAction from '../../common/ReportAction';

interface Props {
  court: CourtDetail;
}

export default function CourtActions({
  court: { id, name, status, isMine, isAddedByMe },
}: Props): ReactNode {
  const navigation = useNavigation();
  const publicUrl = usePublicUrl();
  const isEditor = isMine || isAddedByMe;
  const params = { id };
  const share = useTask(() =>
    shareText(
      t('{name} on Letcord: {link}', {
        name,
        link: `${publicUrl}${requestFor(courtsApi.publicPage, { params }).url}`,
      }),
    ),
  );
  return (
    <>
      {status === 'published' && (
        <IconAction
          icon={shareVariant}
          label={t('Share this court')}
          disabled={!publicUrl}
          onPress={share.run}
        />
      )}
      {isEditor && status !== 'removed' && (
        <IconAction
          icon={pencil}
          label={t('Edit court')}
          onPress={() => navigation.navigate('EditCourt', params)}
        />
      )}
      {!isEditor && (
        <ReportAction
          title={t('Report this court')}
          send={(body) => call(courtsApi.report, { params, body })}
        />
      )}
    </>
  );
}
