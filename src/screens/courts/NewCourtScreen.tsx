/** Lists a court, with me as its manager. */
import { NO_CONTACT } from '@core/api/contactDetails';
import { courtsApi } from '@core/api/courts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import CourtEditor from '@/components/courts/editor/CourtEditor';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function NewCourtScreen({ navigation }: ScreenProps<'NewCourt'>): ReactNode {
  const { city } = useAccount();
  return (
    <CourtEditor
      title={t('List a court')}
      city={city}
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
        hours: [],
        price: null,
        offer: null,
        isPartner: false,
        isPublished: true,
      }}
      save={async (body) => navigation.replace('Court', await call(courtsApi.create, { body }))}
    />
  );
}
