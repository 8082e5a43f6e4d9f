/** Steps a level up and down by halves. */
import { HIGHEST_LEVEL, LEVEL_STEP, LOWEST_LEVEL } from '@core/profile';
import type { ReactNode } from 'react';
import { formatLevel } from '@/services/format';
import Stepper, { type StepperProps } from '../common/Stepper';

type Props = Pick<StepperProps, 'label' | 'value' | 'onChange'> & { min?: number; max?: number };

export default function LevelStepper({
  min = LOWEST_LEVEL,
  max = HIGHEST_LEVEL,
  ...stepper
}: Props): ReactNode {
  return <Stepper {...stepper} min={min} max={max} step={LEVEL_STEP} format={formatLevel} />;
}
