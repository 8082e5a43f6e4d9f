/** Changes a court that I manage, or a public one that I added. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { courtsApi } from '@core/api/courts';
import { whyUneditable } from '@core/courts';
import { t } from '@core/language';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import { EditFrame, PageFrame, StatusMessage } from '@/components/common';
import CourtEditor from '@/components/courts/editor/CourtEditor';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { untilReloaded } from '@/services/api/refresh';
import { call } from '@/services/api/client';

export default function EditCourtScreen({
  route,
  navigation,
}: ScreenProps<'EditCourt'>): ReactNode {
  const title = t('Edit court');
  const params = { id: route.params.id };
  const showCourt = (): void => navigation.popTo('Court', params);
  return (
    <EditFrame title={title} source={useServerData(courtsApi.get, { params })}>
      {(court) => {
        const reason = whyUneditable(court.status, court.isMine || court.isAddedByMe);
        const isPublished = court.status === 'published';
        return reason ? (
          <PageFrame title={title}>
            <StatusMessage
              icon={lockOutline}
              title={reason}
              action={{ label: t('See the court'), onPress: showCourt }}
            />
          </PageFrame>
        ) : (
          <CourtEditor
            title={title}
            saved={court}
            isManager={court.isMine}
            city={court.city}
            draft={{ ...court, contact: court.contact ?? NO_CONTACT, isPublished }}
            save={async (body) => {
              if (court.isMine) await call(courtsApi.update, { params, body });
              else await call(courtsApi.correctPublic, { params, body });
              await untilReloaded();
              showCourt();
            }}
          />
        );
      }}
    </EditFrame>
  );
}
