/** Steps a number up and down between two limits. */
import minus from '@iconify-icons/mdi/minus-circle-outline';
import plus from '@iconify-icons/mdi/plus-circle-outline';
import type { ReactNode } from 'react';
import IconAction from '../IconAction';
import Row from '../Row';
import Words from '../Words';

export interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export default function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
}: StepperProps): ReactNode {
  return (
    <Row gap="xs">
      <Words variant="titleMedium" grow>
        {label}
      </Words>
      <IconAction
        icon={minus}
        label={`${label}: lower`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <Words variant="titleLarge" aria-live="polite">
        {format(value)}
      </Words>
      <IconAction
        icon={plus}
        label={`${label}: higher`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}
