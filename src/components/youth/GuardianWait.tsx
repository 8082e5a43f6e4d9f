/** A youth's account until a guardian has approved it. */
import { youthApi } from '@core/api/guardians';
import { t } from '@core/language';
import emailFast from '@iconify-icons/mdi/email-fast-outline';
import shieldAccount from '@iconify-icons/mdi/shield-account-outline';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { toast } from '@/stores/prompts';
import { Panel, StatusMessage, SubmitAction } from '../common';
import FormText from '../common/fields/FormText';

export default function GuardianWait(): ReactNode {
  const guardianEmail = useAccount().guardianEmail ?? '';
  const form = useServerForm(youthApi.nameGuardian.body, { guardianEmail }, async (body) => {
    await call(youthApi.nameGuardian, { body });
    toast(t('Sent to {address}.', { address: body.guardianEmail }));
  });
  return (
    <>
      {guardianEmail ? (
        <StatusMessage
          icon={emailFast}
          title={t('Waiting for your guardian')}
          message={t(
            'We’ve written to {address}. Letcord opens here by itself once they approve.',
            { address: guardianEmail },
          )}
        />
      ) : (
        <StatusMessage
          icon={shieldAccount}
          title={t('You need a guardian’s approval')}
          message={t('Enter the e-mail of a parent or guardian, and we’ll ask them.')}
        />
      )}
      <Panel>
        <FormText
          control={form.control}
          name="guardianEmail"
          label={t('Guardian’s e-mail')}
          hint={guardianEmail ? t('Mistyped? Correct it here.') : undefined}
          inputMode="email"
          autoCapitalize="none"
          onSubmitEditing={form.submit}
        />
        <SubmitAction form={form} label={guardianEmail ? t('Send again') : t('Ask for approval')} />
      </Panel>
    </>
  );
}
