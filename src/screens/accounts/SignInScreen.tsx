/** Sign-in by password. */
import { accountsApi } from '@core/api/accounts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import AddressField from '@/components/accounts/AddressField';
import { Action, PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import { useServerForm } from '@/hooks/useServerForm';
import { useFinishSignIn } from '@/hooks/useFinishSignIn';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { devicePhoneCountry } from '@/services/device/phoneCountry';

export default function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const finishSignIn = useFinishSignIn();
  const form = useServerForm(
    accountsApi.signIn.body,
    { address: '', password: '', phoneCountry: devicePhoneCountry() },
    (body) => call(accountsApi.signIn, { body }).then(finishSignIn),
  );
  const askForCode = (to?: 'reset'): void =>
    navigation.navigate('CodeSignIn', {
      ...route.params,
      to,
      address: form.getValues('address') || undefined,
    });
  return (
    <PageFrame title={t('Sign in')} footer={<SubmitAction form={form} label={t('Sign in')} />}>
      <AddressField control={form.control} />
      <FormText
        control={form.control}
        name="password"
        label={t('Password')}
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <Action kind="quiet" label={t('Forgot password')} onPress={() => askForCode('reset')} />
      <Action kind="quiet" label={t('Use a code instead')} onPress={() => askForCode()} />
    </PageFrame>
  );
}
