/** A day or a time of day, from the browser's own picker. */
import type { CSSProperties, ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { font } from '@/theme';
import FieldBox from './FieldBox';
import type { WhenFieldProps } from './whenFieldProps';

export default function WhenField({
  mode,
  value,
  onChange,
  min,
  max,
  ...box
}: WhenFieldProps): ReactNode {
  const { dark, colors } = useTheme();
  return (
    <FieldBox {...box}>
      <input
        type={mode}
        aria-label={box.label}
        value={value}
        min={min}
        // Without a last day, browsers take years of six digits.
        max={mode === 'date' ? (max ?? '2199-12-31') : undefined}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...bareInput, color: colors.onSurface, colorScheme: dark ? 'dark' : 'light' }}
      />
    </FieldBox>
  );
}

const bareInput: CSSProperties = {
  width: '100%',
  border: 0,
  padding: 0,
  background: 'none',
  font: `16px/24px ${font.regular}`,
};
