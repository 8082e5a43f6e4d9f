/** The operator's home: what is waiting, and the way to any account. */
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import emailOutline from '@iconify-icons/mdi/email-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import history from '@iconify-icons/mdi/history';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import type { ReactNode } from 'react';
import AddressField from '@/components/accounts/AddressField';
import ClubOperatorMenu from '@/components/club/ClubOperatorMenu';
import { DetailFrame, ItemRow, Panel, StatTiles, SubmitAction } from '@/components/common';
import { useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function OperatorScreen({ navigation }: ScreenProps<'Operator'>): ReactNode {
  const lookUp = useServerForm(accountModerationApi.find.body, { address: '' }, async (body) =>
    navigation.navigate('AccountCase', await call(accountModerationApi.find, { body })),
  );
  return (
    <DetailFrame title={t('Operator')} source={useServerData(moderationApi.workload, {})}>
      {({ reports, youthReports, appeals, courtClaims }) => (
        <>
          <StatTiles
            stats={[
              { value: reports, label: t('Open reports') },
              { value: youthReports, label: t('About youth') },
              { value: appeals + courtClaims, label: t('To answer') },
            ]}
          />
          <Panel tight>
            <ItemRow
              icon={flag}
              title={t('Reports')}
              onPress={() => navigation.navigate('ReportQueue')}
            />
            <ItemRow
              icon={emailOutline}
              title={t('Appeals and requests')}
              onPress={() => navigation.navigate('Appeals')}
            />
            <ItemRow
              icon={mapMarker}
              title={t('Court claims')}
              detail={
                courtClaims > 0
                  ? t('{count, plural, other {# waiting}}', { count: courtClaims })
                  : undefined
              }
              onPress={() => navigation.navigate('CourtClaims')}
            />
            <ItemRow
              icon={history}
              title={t('Action log')}
              onPress={() => navigation.navigate('ActionLog')}
            />
          </Panel>
          <Panel title={t('Find an account')}>
            <AddressField
              control={lookUp.control}
              hint={t('To correct a birth date, void a match or hand over a court.')}
            />
            <SubmitAction form={lookUp} kind="tonal" label={t('Open account')} />
          </Panel>
          <Panel tight>
            <ClubOperatorMenu />
          </Panel>
        </>
      )}
    </DetailFrame>
  );
}
