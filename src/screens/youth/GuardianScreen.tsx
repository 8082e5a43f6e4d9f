/** Where a guardian's mailed link leads: their children, and what each is waiting for. */
import { guardianApi } from '@core/api/guardians';
import { t } from '@core/language';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Action, DetailFrame, Heading, PageFrame, StatusMessage } from '@/components/common';
import ApprovalPanel from '@/components/youth/ApprovalPanel';
import ChildTile from '@/components/youth/ChildTile';
import ChildRequestPanel from '@/components/youth/ChildRequestPanel';
import Safeguards from '@/components/youth/Safeguards';
import { useAccount, useServerData } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import Gate from '../shell/Gate';
import { useSession } from '@/stores/session';

function Introduction(): ReactNode {
  const navigation = useNavigation();
  return (
    <PageFrame
      title={t('For guardians')}
      footer={
        <>
          <Action
            label={t('Create account')}
            onPress={() => navigation.navigate('SignUp', { as: 'guardian' })}
          />
          <Action kind="tonal" label={t('Sign in')} onPress={() => navigation.navigate('SignIn')} />
        </>
      }
    >
      <StatusMessage
        icon={shieldAccount}
        title={t('Your child needs your approval to play')}
        message={t('Use the e-mail address that we wrote to. You don’t have to play yourself.')}
      />
      <Safeguards />
    </PageFrame>
  );
}

function NoChildren(): ReactNode {
  const navigation = useNavigation();
  const { email } = useAccount();
  return (
    <StatusMessage
      icon={shieldAccount}
      title={t('Nobody has named you as their guardian')}
      message={
        email
          ? t(
              'Have your child, aged 13 to 17, create an account and enter {address} as their guardian’s e-mail.',
              { address: email },
            )
          : t('A child names their guardian by e-mail, and your account has a phone number.')
      }
      action={{
        kind: 'tonal',
        label: t('Use another address'),
        onPress: () => navigation.navigate('ChangeAddress'),
      }}
    />
  );
}

function Dashboard(): ReactNode {
  useLinkSeen('/guardian');
  return (
    <DetailFrame title={t('Guardian dashboard')} source={useServerData(guardianApi.dashboard, {})}>
      {({ children, requests }) => {
        const [waiting, answered] = partition(children, ({ consent }) => consent === 'pending');
        return (
          <>
            {children.length === 0 && <NoChildren />}
            {waiting.map((child) => (
              <ApprovalPanel key={child.id} child={child} />
            ))}
            {answered.map((child) => (
              <ChildTile key={child.id} child={child} />
            ))}
            {requests.length > 0 && <Heading>{t('Asked of you')}</Heading>}
            {requests.map((request) => (
              <ChildRequestPanel key={request.id} request={request} />
            ))}
            <Safeguards />
          </>
        );
      }}
    </DetailFrame>
  );
}

export default function GuardianScreen(): ReactNode {
  const isSignedIn = useSession((session) => session.account !== null);
  return isSignedIn ? (
    <Gate access="adult">
      <Dashboard />
    </Gate>
  ) : (
    <Introduction />
  );
}
