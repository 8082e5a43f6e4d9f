/** All that an account sees while it isn't in good standing. */
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import type { ReactNode } from 'react';
import SignOutAction from '@/components/accounts/SignOutAction';
import { PageFrame, Placard } from '@/components/common';

interface Props {
  reason: string;
}

export default function BlockedScreen({ reason }: Props): ReactNode {
  return (
    <PageFrame title="Your account" footer={<SignOutAction />}>
      <Placard icon={shieldAccount} title={reason} />
    </PageFrame>
  );
}
