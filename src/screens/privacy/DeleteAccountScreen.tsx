/** Leaving Letcord. Any account can, also one that is blocked. */
import { privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { EditFrame, PageFrame } from '@/components/common';
import DeletionForm from '@/components/privacy/DeletionForm';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { forgetSession } from '@/services/accounts/session';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';

export default function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  async function remove(body: { password: string }): Promise<void> {
    await call(privacyApi.deleteAccount, { body });
    await forgetSession();
    navigation.popToTop();
    toast(t('Your account is deleted.'));
  }

  return (
    <EditFrame title={t('Delete account')} source={useServerData(privacyApi.deletionWarnings, {})}>
      {({ warnings }) => (
        <PageFrame title={t('Delete account')}>
          <DeletionForm
            question={t('Delete your account for good?')}
            warnings={warnings}
            remove={remove}
          />
        </PageFrame>
      )}
    </EditFrame>
  );
}
