/** A small label that states a fact: a reason, a class, a status. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import Glyph, { type Icon } from './Glyph';
import Row from './Row';
import Words from './Words';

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
      {icon && <Glyph icon={icon} size={14} color={color} />}
      <Words variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Words>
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
