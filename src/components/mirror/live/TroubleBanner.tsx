/** Says that strokes are being missed, in a colour and size that carry across a court. */
import type { Trouble } from '@core/mirror/trouble';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column } from '@/components/common';
import { TROUBLE_WARNINGS } from '@/services/mirror/troubleTexts';
import { radius, space, useColors } from '@/theme';

interface Props {
  trouble: Trouble;
}

export default function TroubleBanner({ trouble }: Props): ReactNode {
  const { error: backgroundColor, onError: color } = useColors();
  const { title, advice } = TROUBLE_WARNINGS[trouble];
  return (
    <Column role="alert" gap="xs" style={[styles.banner, { backgroundColor }]}>
      <AppText variant="displaySmall" maxFontSizeMultiplier={1.2} style={{ color }}>
        {title}
      </AppText>
      <AppText style={{ color }}>{advice}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: radius.card, padding: space.lg } });
