/** A lowest and a highest level, neither of which can pass the other. */
import { t } from '@core/language';
import type { LevelRange } from '@core/profile';
import type { ReactNode } from 'react';
import LevelStepper from './LevelStepper';

interface Props {
  value: LevelRange;
  onChange: (change: Partial<LevelRange>) => void;
  labels?: [lowest: string, highest: string];
}

export default function LevelRangeFields({
  value,
  onChange,
  labels: [lowest, highest] = [t('Lowest level'), t('Highest level')],
}: Props): ReactNode {
  return (
    <>
      <LevelStepper
        label={lowest}
        value={value.minLevel}
        max={value.maxLevel}
        onChange={(minLevel) => onChange({ minLevel })}
      />
      <LevelStepper
        label={highest}
        value={value.maxLevel}
        min={value.minLevel}
        onChange={(maxLevel) => onChange({ maxLevel })}
      />
    </>
  );
}
