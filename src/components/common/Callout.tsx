/** A sentence that must be noticed; nothing when there is none. */
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import informationOutline from '@iconify-icons/mdi/information-outline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import Glyph, { type Icon } from './Glyph';
import Row from './Row';
import { useTone, type Tone } from './Tag';
import Words from './Words';

interface Props {
  text: string | null | undefined;
  tone?: Tone;
  icon?: Icon;
}

export default function Callout({ text, tone = 'plain', icon }: Props): ReactNode {
  const { backgroundColor, color } = useTone(tone);
  if (!text) return null;
  const isError = tone === 'error';
  return (
    <Row role={isError ? 'alert' : undefined} style={[styles.callout, { backgroundColor }]}>
      <Glyph
        icon={icon ?? (isError ? alertCircleOutline : informationOutline)}
        size={20}
        color={color}
      />
      <Words grow style={{ color }}>
        {text}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({ callout: { borderRadius: radius.field, padding: space.md } });
