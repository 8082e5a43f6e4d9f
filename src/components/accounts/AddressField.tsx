/** The e-mail field, which also takes a phone number where the server can text one. */
import { serviceApi } from '@core/api/service';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useServerData } from '@/hooks';
import FormText from '../common/fields/FormText';

interface Props<Values extends { address: string }, Output> {
  control: Control<Values, unknown, Output>;
  hint?: string;
  onSubmitEditing?: () => void;
}

export default function AddressField<Values extends { address: string }, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const sendsSms = useServerData(serviceApi.about, {}).data?.sendsSms;
  return (
    <FormText
      {...props}
      name={'address' as Path<Values>}
      label={sendsSms ? t('E-mail or phone') : t('E-mail')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
