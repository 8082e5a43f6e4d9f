/** Marks the side that serves. While a pair may choose their server, a tap changes the name. */
import { t } from '@core/language';
import { mayChooseServer, serverOfPair, type LiveScore } from '@core/scoring';
import swapHorizontal from '@iconify-icons/mdi/swap-horizontal';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { giveServeToPartner, servingPair } from '@/services/scoreboard/players';
import type { Scoreboard } from '@/stores/scoreboard';
import { space, TOUCH_SIZE } from '@/theme';
import { SvgIcon, Tag, Tappable } from '../common';

interface Props {
  board: Scoreboard;
  score: LiveScore;
  ink: string;
}

export default function ServerTag({ board, score, ink }: Props): ReactNode {
  const [server, partner] = servingPair(board) ?? [];
  const unnamed =
    board.match.discipline === 'doubles'
      ? t('Server {number}', { number: serverOfPair(score) })
      : t('Serving');
  const tag = (
    <View style={styles.tag}>
      <Tag tone="ball" icon={tennisBall} label={server ?? unnamed} />
    </View>
  );
  if (!partner || !mayChooseServer(score)) return tag;
  return (
    <Tappable
      aria-label={t('Serving: {server}. Change to {partner}', { server, partner })}
      onPress={giveServeToPartner}
      style={styles.button}
    >
      <SvgIcon icon={swapHorizontal} color={ink} />
      {tag}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // Taller than the line that it is in, so that the score below stays where it is.
  button: {
    minHeight: TOUCH_SIZE,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  tag: { maxWidth: 140, pointerEvents: 'none' },
});
