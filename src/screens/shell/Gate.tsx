/** Shows a screen to those who may open it and, to others, the step that stands in their way. */
import { accessRefusal, type Access } from '@core/api/access';
import type { ReactNode } from 'react';
import { AccountContext } from '@/hooks';
import WelcomeScreen from '../accounts/WelcomeScreen';
import PaywallScreen from '../club/PaywallScreen';
import FirstRunScreen from '../profile/FirstRunScreen';
import ClosedScreen from './ClosedScreen';
import AccountOnHoldScreen from '../youth/AccountOnHoldScreen';
import { useSession } from '@/stores/session';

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
      children
    );
  }

  return <AccountContext value={account}>{content()}</AccountContext>;
}
