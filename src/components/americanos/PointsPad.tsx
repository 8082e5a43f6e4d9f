/** Every score that a side can have. One tap enters it, and the other side gets the rest. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { otherSide, type Side } from '@core/scoring';
import { pairName } from '@core/tournament';
import { pointsOf, type AmericanoMatch } from '@core/tournament/americano';
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf } from '@/services/americanos/names';
import { sendChange } from '@/services/americanos/outboxes';
import { feelConfirmed } from '@/services/device/haptics';
import { radius, space, useColors } from '@/theme';
import { Action, AppText, Sheet, Tappable } from '../common';

export interface ScoredSide {
  round: number;
  /** As it was when the pad opened. */
  match: AmericanoMatch;
  side: Side;
}

interface Props extends ScoredSide {
  americano: Americano;
  onClose: () => void;
}

export default function PointsPad({ americano, round, match, side, onClose }: Props): ReactNode {
  const colors = useColors();
  const { pointTotal: total } = americano;
  const { a, b, score: seenScore } = match;
  const pairOn = (which: Side): string => pairName(namesOf(americano, match[which]));

  function enter(score: number | null): void {
    if (score !== seenScore)
      sendChange(americano, { kind: 'score', round, a, b, score, seenScore });
    feelConfirmed();
    onClose();
  }

  function key(points: number): ReactNode {
    // Either side's points give the other's in the same way.
    const score = pointsOf(americano, points)[side];
    const isEntered = score === seenScore;
    return (
      <Tappable key={points} onPress={() => enter(score)} style={styles.target}>
        <View
          style={[
            styles.key,
            { backgroundColor: isEntered ? colors.ball : colors.primaryContainer },
          ]}
        >
          <AppText
            variant="titleLarge"
            maxFontSizeMultiplier={1.5}
            style={isEntered && { color: colors.onBall }}
          >
            {points}
          </AppText>
        </View>
      </Tappable>
    );
  }

  return (
    <Sheet isOpen title={pairOn(side)} onClose={onClose}>
      <AppText tone="muted">
        {t('Tap their points. The rest of the {total} go to {pair}.', {
          total,
          pair: pairOn(otherSide(side)),
        })}
      </AppText>
      <View style={styles.keys}>{range(total + 1).map(key)}</View>
      {seenScore !== null && (
        <Action kind="quiet" label={t('Clear the score')} onPress={() => enter(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  target: { width: '20%', padding: space.xs },
  key: {
    minHeight: 56,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
