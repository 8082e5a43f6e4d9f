/** A sentence that must be noticed; nothing when there is none. */
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import informationOutline from '@iconify-icons/mdi/information-outline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/theme';
import SvgIcon, { type Icon } from './SvgIcon';
import Row from './Row';
import { useTone, type Tone } from './Tag';
import AppText from './AppText';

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
      <SvgIcon
        icon={icon ?? (isError ? alertCircleOutline : informationOutline)}
        size={20}
        color={color}
      />
      <AppText grow style={{ color }}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ callout: { borderRadius: radius.field, padding: space.md } });
