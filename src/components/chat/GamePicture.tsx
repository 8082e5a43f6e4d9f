/** Stands for a game where a chat has its player's portrait. */
import accountGroup from '@iconify-icons/mdi/account-group';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';
import { SvgIcon } from '../common';

export default function GamePicture(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.courtLight }]}>
      <SvgIcon icon={accountGroup} color={colors.ball} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 48,
    height: 48,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
