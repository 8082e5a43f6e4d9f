/** What an umpire would call before the next point or, with nothing to call, the rules in use. */
import type { LiveScore } from '@core/scoring';
import swapVertical from '@iconify-icons/mdi/swap-vertical';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/services/format';
import { callsOn, formatRules } from '@/services/scoreboard/words';
import type { Scoreboard } from '@/stores/scoreboard';
import { radius, space, useColors } from '@/theme';
import { AppText, Column, Row, SvgIcon } from '../common';

interface Props {
  board: Scoreboard;
  score: LiveScore;
}

export default function CallBar({ board, score }: Props): ReactNode {
  const colors = useColors();
  const calls = callsOn(board);
  const { isChangeOfEnds } = score;
  return (
    <Row style={[styles.bar, isChangeOfEnds && { backgroundColor: colors.ball }]}>
      {isChangeOfEnds && <SvgIcon icon={swapVertical} color={colors.onBall} />}
      <Column style={styles.words}>
        {calls.length > 0 && (
          <AppText
            variant={calls.length > 1 ? 'titleMedium' : 'titleLarge'}
            maxFontSizeMultiplier={1.2}
            centred
            style={isChangeOfEnds && { color: colors.onBall }}
          >
            {dotted(...calls)}
          </AppText>
        )}
        {(calls.length === 0 || !board.firstServer) && (
          <AppText tone="muted" maxFontSizeMultiplier={1.2} centred>
            {formatRules(board.rules)}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two lines fit, so that the halves stay where a thumb expects them.
  bar: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  words: { flexShrink: 1 },
});
