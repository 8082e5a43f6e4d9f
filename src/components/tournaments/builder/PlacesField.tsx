import { t } from '@core/language';
import type { ReactNode } from 'react';
import { TextField } from '../../common';
import type { ValueProps } from './fieldProps';

export default function PlacesField({
  value,
  change,
  error,
}: ValueProps & { error?: string }): ReactNode {
  return (
    <TextField
      label={t('event::Places')}
      inputMode="numeric"
      maxLength={4}
      value={String(value.places || '')}
      error={error}
      hint={value.discipline === 'doubles' ? t('A pair takes one place.') : undefined}
      onChangeText={(typed) => change({ places: Number(typed.replace(/\D/g, '')) })}
    />
  );
}
