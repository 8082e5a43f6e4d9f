/** All that an account sees while it isn't in good standing. It can always appeal or leave. */
import { appealsApi } from '@core/api/appeals';
import { t } from '@core/language';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import type { ReactNode } from 'react';
import SignOutAction from '@/components/accounts/SignOutAction';
import { PageFrame, Panel, StatusMessage } from '@/components/common';
import OwnDataRows from '@/components/privacy/OwnDataRows';
import AppealPanel from '@/components/youth/AppealPanel';
import GuardianWait from '@/components/youth/GuardianWait';
import { useAccount, useServerData } from '@/hooks';

interface Props {
  reason: string;
}

const ageAdvice = () =>
  t(
    'Youth and adults are kept apart, so your account is on hold. If you mistyped the date, or this phone is signed in to someone else’s store account, tell us below.',
  );

function BlockNotice({ reason }: Props): ReactNode {
  const { standing } = useAccount();
  const suspendedFor = useServerData(appealsApi.mine, {}).data?.suspendedFor ?? undefined;
  return (
    <>
      <StatusMessage
        icon={lockOutline}
        title={reason}
        message={standing === 'age_mismatch' ? ageAdvice() : suspendedFor}
      />
      <AppealPanel title={t('Appeal')} hint={t('Say why you think this is a mistake.')} />
    </>
  );
}

export default function AccountOnHoldScreen({ reason }: Props): ReactNode {
  const { standing, guardianEmail } = useAccount();
  return (
    <PageFrame title={t('Your account')}>
      {standing === 'awaiting_guardian' ? (
        <GuardianWait key={guardianEmail} />
      ) : (
        <BlockNotice reason={reason} />
      )}
      <Panel tight>
        <OwnDataRows />
      </Panel>
      <SignOutAction />
    </PageFrame>
  );
}
