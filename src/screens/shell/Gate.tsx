/** Shows a screen to those who may open it and, to others, the step that stands in their way. */
import { accessRefusal, type Access } from '@core/api/access';
import type { ReactNode } from 'react';
import SeenOnOpening from '@/components/shell/SeenOnOpening';
import { AccountContext } from '@/hooks';
import WelcomeScreen from '../accounts/WelcomeScreen';
import ClosedScreen from './ClosedScreen';
import { laterScreen } from './laterScreen';
import { useSession } from '@/stores/session';

const AccountOnHoldScreen = laterScreen('AccountOnHold');
const FirstRunScreen = laterScreen('FirstRun');
const PaywallScreen = laterScreen('Paywall');

interface Props {
  access: Access;
  children: ReactNode;
}

export default function Gate({ access, children }: Props): ReactNode {
  const account = useSession((session) => session.account);
  const refusal = accessRefusal(access, account);

  function content(): ReactNode {
    if (refusal?.code === 'signed_out') return <WelcomeScreen />;
    if (refusal?.code === 'account_blocked') return <AccountOnHoldScreen reason={refusal.reason} />;
    if (access !== 'public' && access !== 'account' && account?.needsFirstRun)
      return <FirstRunScreen />;
    if (refusal?.code === 'members_only') return <PaywallScreen />;
    return refusal ? (
      <ClosedScreen reason={refusal.reason} needsSport={access === 'player'} />
    ) : (
      <>
        {account?.standing === 'active' && <SeenOnOpening />}
        {children}
      </>
    );
  }

  return <AccountContext value={account}>{content()}</AccountContext>;
}
