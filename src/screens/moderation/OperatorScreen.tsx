/** The operator's home: what is waiting, and the way to any account. */
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import emailOutline from '@iconify-icons/mdi/email-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import history from '@iconify-icons/mdi/history';
import type { ReactNode } from 'react';
import AddressField from '@/components/accounts/AddressField';
import ClubOperatorMenu from '@/components/club/ClubOperatorMenu';
import { DetailFrame, ItemRow, Panel, StatTiles, SubmitAction } from '@/components/common';
import { useServerData, useServerForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function OperatorScreen({ navigation }: ScreenProps<'Operator'>): ReactNode {
  const lookUp = useServerForm(accountModerationApi.find.body, { address: '' }, async (body) =>
    navigation.navigate('AccountCase', await call(accountModerationApi.find, { body })),
  );
  return (
    <DetailFrame title="Operator" source={useServerData(moderationApi.workload, {})}>
      {({ reports, youthReports, appeals }) => (
        <>
          <StatTiles
            stats={[
              { value: reports, label: 'Open reports' },
              { value: youthReports, label: 'About youth' },
              { value: appeals, label: 'To answer' },
            ]}
          />
          <Panel tight>
            <ItemRow
              icon={flag}
              title="Reports"
              onPress={() => navigation.navigate('ReportQueue')}
            />
            <ItemRow
              icon={emailOutline}
              title="Appeals and requests"
              onPress={() => navigation.navigate('Appeals')}
            />
            <ItemRow
              icon={history}
              title="Action log"
              onPress={() => navigation.navigate('ActionLog')}
            />
          </Panel>
          <Panel title="Find an account">
            <AddressField
              control={lookUp.control}
              hint="To correct a birth date, void a match or hand over a court."
            />
            <SubmitAction form={lookUp} kind="tonal" label="Open account" />
          </Panel>
          <Panel tight>
            <ClubOperatorMenu />
          </Panel>
        </>
      )}
    </DetailFrame>
  );
}
