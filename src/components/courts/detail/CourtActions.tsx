/** The buttons in a court's top bar: share its public page, and edit or report it. */
import { courtsApi, type CourtDetail } from '@core/api/courts';
import { requestFor } from '@core/api/endpoint';
import { serviceApi } from '@core/api/service';
import flagOutline from '@iconify-icons/mdi/flag-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import shareVariant from '@iconify-icons/mdi/share-variant-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useServerData, useTask } from '@/hooks';
import { call } from '@/services/api/client';
import { shareText } from '@/services/device/share';
import { IconAction, ReportSheet } from '../../common';

interface Props {
  court: CourtDetail;
}

export default function CourtActions({ court: { id, name, status, isMine } }: Props): ReactNode {
  const navigation = useNavigation();
  const [isReporting, setReporting] = useState(false);
  const publicUrl = useServerData(serviceApi.about, {}).data?.publicUrl;
  const params = { id };
  const share = useTask(() =>
    shareText(
      `${name} on Letcord: ${publicUrl}${requestFor(courtsApi.publicPage, { params }).url}`,
    ),
  );
  return (
    <>
      {status === 'published' && (
        <IconAction
          icon={shareVariant}
          label="Share this court"
          disabled={!publicUrl}
          onPress={share.run}
        />
      )}
      {isMine && status !== 'removed' && (
        <IconAction
          icon={pencil}
          label="Edit court"
          onPress={() => navigation.navigate('EditCourt', params)}
        />
      )}
      {!isMine && (
        <IconAction
          icon={flagOutline}
          label="Report this court"
          onPress={() => setReporting(true)}
        />
      )}
      <ReportSheet
        title="Report this court"
        isOpen={isReporting}
        onClose={() => setReporting(false)}
        send={(body) => call(courtsApi.report, { params, body })}
      />
    </>
  );
}
