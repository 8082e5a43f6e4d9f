/** A new e-mail or phone number, then the code that proves it. */
import { privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import AddressField from '@/components/accounts/AddressField';
import CodeStep from '@/components/accounts/CodeStep';
import { PageFrame, SubmitAction } from '@/components/common';
import PasswordField from '@/components/privacy/PasswordField';
import { useAccount } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

type AddressChange = Record<'address' | 'password', string>;

export default function ChangeAddressScreen({
  navigation,
}: ScreenProps<'ChangeAddress'>): ReactNode {
  const { email, phone } = useAccount();
  const [sent, setSent] = useState<{ body: AddressChange; challengeId: string }>();

  async function start(body: AddressChange): Promise<void> {
    setSent({ body, ...(await call(privacyApi.changeAddress, { body })) });
  }

  const form = useServerForm(privacyApi.changeAddress.body, { address: '', password: '' }, start);

  if (sent) {
    return (
      <CodeStep
        sentTo={t('We sent a code to {address}.', { address: sent.body.address })}
        submitLabel={t('Save address')}
        redeem={async (body) => {
          await call(privacyApi.finishAddressChange, { params: { id: sent.challengeId }, body });
          toast(t('Address changed.'));
          navigation.goBack();
        }}
        resend={() => start(sent.body)}
        onChangeAddress={() => setSent(undefined)}
      />
    );
  }

  return (
    <PageFrame
      title={t('New address')}
      footer={<SubmitAction form={form} label={t('Send code')} />}
    >
      <AddressField
        control={form.control}
        hint={t('It takes the place of {address}.', { address: email ?? phone ?? '' })}
      />
      <PasswordField form={form} />
    </PageFrame>
  );
}
