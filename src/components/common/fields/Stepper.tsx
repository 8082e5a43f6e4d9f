/** Steps a number up and down between two limits. */
import { t } from '@core/language';
import minus from '@iconify-icons/mdi/minus-circle-outline';
import plus from '@iconify-icons/mdi/plus-circle-outline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import IconAction from '../IconAction';
import Row from '../Row';
import AppText from '../AppText';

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
      <AppText variant="titleMedium" grow>
        {label}
      </AppText>
      <IconAction
        icon={minus}
        label={t('{label}: lower', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <AppText variant="titleLarge" aria-live="polite" centred style={styles.value}>
        {format(value)}
      </AppText>
      <IconAction
        icon={plus}
        label={t('{label}: higher', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

// So that the buttons stay under the thumb as the digits change.
const styles = StyleSheet.create({ value: { minWidth: 36 } });
