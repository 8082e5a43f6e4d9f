/** A small label that states a fact: a reason, a class, a status. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import SvgIcon, { type Icon } from './SvgIcon';
import Row from './Row';
import AppText from './AppText';

const TONES = {
  plain: ['surfaceVariant', 'onSurface'],
  mint: ['primaryContainer', 'onPrimaryContainer'],
  ball: ['ball', 'onBall'],
  caution: ['caution', 'onCaution'],
  error: ['errorContainer', 'onErrorContainer'],
} as const;

export type Tone = keyof typeof TONES;

export function useTone(tone: Tone): { backgroundColor: string; color: string } {
  const colors = useColors();
  const [ground, ink] = TONES[tone];
  return { backgroundColor: colors[ground], color: colors[ink] };
}

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export default function Tag({ label, tone = 'plain', icon }: Props): ReactNode {
  const { backgroundColor, color } = useTone(tone);
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor }]}>
      {icon && <SvgIcon icon={icon} size={14} color={color} />}
      <AppText variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderRadius: radius.chip,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs + 1,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
