/** Takes the six-digit code that was sent to an address, and signs in if it earns a sign-in. */
import { CODE_MINUTES } from '@core/accounts';
import { newPassword, sixDigitCode, type SignedIn } from '@core/api/accounts';
import { t } from '@core/language';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useTask } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { useFinishSignIn } from '@/hooks/useFinishSignIn';
import { toast } from '@/stores/prompts';
import { Action, PageFrame, SubmitAction, AppText } from '../common';
import FormText from '../common/fields/FormText';

const codeForm = z.object({ code: sixDigitCode, newPassword: newPassword.optional() });

interface Props {
  /** Says where the code went. */
  sentTo: string;
  submitLabel: string;
  asksNewPassword?: boolean;
  redeem: (answer: z.output<typeof codeForm>) => Promise<SignedIn | void>;
  resend: () => Promise<unknown>;
  onChangeAddress: () => void;
}

export default function CodeStep({
  sentTo,
  submitLabel,
  asksNewPassword,
  redeem,
  resend,
  onChangeAddress,
}: Props): ReactNode {
  const finishSignIn = useFinishSignIn();
  const form = useServerForm(
    codeForm,
    { code: '', newPassword: asksNewPassword ? '' : undefined },
    (answer) => redeem(answer).then((signedIn) => signedIn && finishSignIn(signedIn)),
  );
  const again = useTask(resend, { onDone: () => toast(t('A new code is on its way.')) });
  // Back leads to the form, which still holds what was typed.
  usePreventRemove(!form.isBusy, onChangeAddress);
  return (
    <PageFrame
      title={t('Enter your code')}
      footer={<SubmitAction form={form} label={submitLabel} />}
    >
      <AppText variant="bodyLarge">
        {sentTo} {t('It works for {minutes} minutes.', { minutes: CODE_MINUTES })}
      </AppText>
      <FormText
        control={form.control}
        name="code"
        label={t('Six-digit code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={form.submit}
      />
      {asksNewPassword && (
        <FormText
          control={form.control}
          name="newPassword"
          label={t('New password')}
          secureTextEntry
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      )}
      <Action kind="quiet" label={t('Send a new code')} isBusy={again.isBusy} onPress={again.run} />
      <Action kind="quiet" label={t('Use another address')} onPress={onChangeAddress} />
    </PageFrame>
  );
}
