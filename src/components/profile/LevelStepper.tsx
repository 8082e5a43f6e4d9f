/** Steps a level up and down by halves. */
import { HIGHEST_LEVEL, LEVEL_STEP, LOWEST_LEVEL } from '@core/profile';
import minus from '@iconify-icons/mdi/minus-circle-outline';
import plus from '@iconify-icons/mdi/plus-circle-outline';
import type { ReactNode } from 'react';
import { formatLevel } from '@/services/format';
import { IconAction, Row, Words } from '../common';

interface Props {
  label: string;
  value: number;
  onChange: (level: number) => void;
  min?: number;
  max?: number;
}

export default function LevelStepper({
  label,
  value,
  onChange,
  min = LOWEST_LEVEL,
  max = HIGHEST_LEVEL,
}: Props): ReactNode {
  return (
    <Row gap="xs">
      <Words variant="titleMedium" grow>
        {label}
      </Words>
      <IconAction
        icon={minus}
        label={`${label}: lower`}
        disabled={value <= min}
        onPress={() => onChange(value - LEVEL_STEP)}
      />
      <Words variant="titleLarge" aria-live="polite">
        {formatLevel(value)}
      </Words>
      <IconAction
        icon={plus}
        label={`${label}: higher`}
        disabled={value >= max}
        onPress={() => onChange(value + LEVEL_STEP)}
      />
    </Row>
  );
}
