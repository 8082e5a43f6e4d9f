/** A profile's gender, which nobody has to state, and who will see it. */
import { t } from '@core/language';
import { GENDER_NAMES, type Gender } from '@core/profile';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { AppText, ChipChoices, Column, optionsFrom } from '../common';

interface Props {
  value: Gender | null;
  onChange: (gender: Gender | null) => void;
}

export default function GenderChoices({ value, onChange }: Props): ReactNode {
  const { pool } = useAccount();
  return (
    <Column gap="xs">
      <ChipChoices
        label={t('Gender')}
        options={[...optionsFrom(GENDER_NAMES), { value: null, label: t('Rather not say') }]}
        value={value}
        onChange={onChange}
      />
      <AppText variant="bodySmall" tone="muted">
        {pool === 'youth'
          ? t('Until you turn 18, only your connections see it.')
          : t('It shows on your profile and in search. Women-only and mixed matches ask for it.')}
      </AppText>
    </Column>
  );
}
