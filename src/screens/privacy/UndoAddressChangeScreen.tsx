/** Opened by the link that the old address was sent: takes the account back, under a new password. */
import { privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import linkOff from '@iconify-icons/mdi/link-off';
import type { ReactNode } from 'react';
import { Action, PageFrame, StatusMessage, SubmitAction, AppText } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import { useServerForm } from '@/hooks/useServerForm';
import { useFinishSignIn } from '@/hooks/useFinishSignIn';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

const passwordForm = privacyApi.undoAddressChange.body.pick({ newPassword: true });

export default function UndoAddressChangeScreen({
  navigation,
  route,
}: ScreenProps<'UndoAddressChange'>): ReactNode {
  const { token = '' } = route.params ?? {};
  const finishSignIn = useFinishSignIn();
  const form = useServerForm(passwordForm, { newPassword: '' }, async (typed) => {
    await finishSignIn(await call(privacyApi.undoAddressChange, { body: { ...typed, token } }));
    toast(t('Your account is back at your address.'));
  });

  if (!token) {
    return (
      <PageFrame title={t('Take back your account')}>
        <StatusMessage
          icon={linkOff}
          title={t('This link is incomplete')}
          message={t('Open the whole link in the message that we sent to your old address.')}
        />
      </PageFrame>
    );
  }

  return (
    <PageFrame
      title={t('Take back your account')}
      footer={<SubmitAction form={form} label={t('Undo the change')} />}
    >
      <AppText variant="bodyLarge">
        {t(
          'Your account goes back to the address that got this link, and every other device is signed out. Whoever moved it knew your password, so choose a new one.',
        )}
      </AppText>
      <FormText
        control={form.control}
        name="newPassword"
        label={t('New password')}
        hint={t('At least 8 characters.')}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <Action kind="quiet" label={t('Contact us')} onPress={() => navigation.navigate('Contact')} />
    </PageFrame>
  );
}
