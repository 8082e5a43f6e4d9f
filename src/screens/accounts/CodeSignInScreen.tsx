/** Sends a code to an address, to sign in with it or to choose a new password. */
import { accountsApi } from '@core/api/accounts';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import AddressField from '@/components/accounts/AddressField';
import CodeStep from '@/components/accounts/CodeStep';
import { PageFrame, SubmitAction } from '@/components/common';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { devicePhoneCountry } from '@/services/device/phoneCountry';

export default function CodeSignInScreen({ route }: ScreenProps<'CodeSignIn'>): ReactNode {
  const isReset = route.params?.to === 'reset';
  const [sent, setSent] = useState<{ address: string; challengeId: string }>();

  async function request({ address }: { address: string }): Promise<void> {
    setSent({
      address,
      ...(await call(accountsApi.requestCode, {
        body: { address, phoneCountry: devicePhoneCountry() },
      })),
    });
  }

  const form = useServerForm(
    accountsApi.requestCode.body,
    { address: route.params?.address ?? '' },
    request,
  );

  if (sent) {
    return (
      <CodeStep
        sentTo={t('If {address} has an account, we sent it a code.', { address: sent.address })}
        submitLabel={isReset ? t('Save password and sign in') : t('Sign in')}
        asksNewPassword={isReset}
        redeem={(body) =>
          call(accountsApi.signInWithCode, { params: { id: sent.challengeId }, body })
        }
        resend={() => request(sent)}
        onChangeAddress={() => setSent(undefined)}
      />
    );
  }

  return (
    <PageFrame
      title={isReset ? t('Reset password') : t('Sign in with a code')}
      footer={<SubmitAction form={form} label={t('Send code')} />}
    >
      <AddressField
        control={form.control}
        hint={t('We’ll send a six-digit code to the address you signed up with.')}
        onSubmitEditing={form.submit}
      />
    </PageFrame>
  );
}
