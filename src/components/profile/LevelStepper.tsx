/** Steps a level up and down by halves. */
import { formatLevel, HIGHEST_LEVEL, LEVEL_STEP, LOWEST_LEVEL } from '@core/profile';
import type { ReactNode } from 'react';
import { Stepper, type StepperProps } from '../common';

type Props = Pick<StepperProps, 'label' | 'value' | 'onChange'> & { min?: number; max?: number };

export default function LevelStepper({
  min = LOWEST_LEVEL,
  max = HIGHEST_LEVEL,
  ...stepper
}: Props): ReactNode {
  return <Stepper {...stepper} min={min} max={max} step={LEVEL_STEP} format={formatLevel} />;
}
