/** The signed-in user's own password, asked before anything that can't be undone. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { ServerForm } from '@/hooks/useServerForm';
import FormText from '../common/fields/FormText';

interface Props<Values extends { password: string }, Output> {
  form: ServerForm<Values, Output>;
}

export default function PasswordField<Values extends { password: string }, Output>({
  form,
}: Props<Values, Output>): ReactNode {
  return (
    <FormText
      control={form.control}
      name={'password' as Path<Values>}
      label={t('Your password')}
      hint={t('Forgotten it? Sign out and choose “Forgot password”.')}
      secureTextEntry
      autoComplete="current-password"
      onSubmitEditing={form.submit}
    />
  );
}
