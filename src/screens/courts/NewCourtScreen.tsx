/** Lists a court, as its manager or as a player. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { courtsApi } from '@core/api/courts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import CourtEditor from '@/components/courts/editor/CourtEditor';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function NewCourtScreen({ route, navigation }: ScreenProps<'NewCourt'>): ReactNode {
  const { town } = useAccount();
  return (
    <CourtEditor
      title={t('List a court')}
      city={town}
      isManager={route.params?.as !== 'player'}
      draft={{
        name: '',
        about: '',
        sports: [],
        surfaces: [],
        isCovered: false,
        isLit: false,
        photoIds: [],
        address: '',
        contact: NO_CONTACT,
        bookingUrl: '',
        hours: [],
        price: null,
        offer: null,
        isPartner: false,
        isPublished: true,
      }}
      save={async (body, isManager) => {
        const saving = isManager
          ? call(courtsApi.create, { body })
          : call(courtsApi.addPublic, { body });
        navigation.replace('Court', await saving);
      }}
    />
  );
}
