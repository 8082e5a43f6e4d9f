/** A new password, given the old one. */
import { privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import PasswordField from '@/components/privacy/PasswordField';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

export default function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactNode {
  const form = useServerForm(
    privacyApi.changePassword.body,
    { password: '', newPassword: '' },
    async (body) => {
      await call(privacyApi.changePassword, { body });
      toast(t('Password changed.'));
      navigation.goBack();
    },
  );
  return (
    <PageFrame
      title={t('Change password')}
      footer={<SubmitAction form={form} label={t('Save password')} />}
    >
      <PasswordField form={form} />
      <FormText
        control={form.control}
        name="newPassword"
        label={t('New password')}
        hint={t(
          'At least 8 characters. Your other devices will be signed out, and any calendar address turned off.',
        )}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </PageFrame>
  );
}
