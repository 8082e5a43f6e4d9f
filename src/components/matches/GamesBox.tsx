/** One side's games in one set, filled in when it won the set. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, TOUCH_SIZE, useColors } from '@/theme';
import { AppText } from '../common';

interface Props {
  games: string | number;
  look: 'won' | 'plain' | 'wrong';
  size?: number;
}

const LOOKS = {
  won: ['primary', 'onPrimary'],
  plain: ['surfaceVariant', 'onSurface'],
  wrong: ['errorContainer', 'onErrorContainer'],
} as const;

export default function GamesBox({ games, look, size = TOUCH_SIZE }: Props): ReactNode {
  const colors = useColors();
  const [ground, ink] = LOOKS[look];
  return (
    <View
      style={[styles.box, { minWidth: size, minHeight: size, backgroundColor: colors[ground] }]}
    >
      <AppText
        variant={size < TOUCH_SIZE ? 'titleMedium' : 'titleLarge'}
        maxFontSizeMultiplier={1.4}
        style={{ color: colors[ink] }}
      >
        {games}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.field, alignItems: 'center', justifyContent: 'center' },
});
