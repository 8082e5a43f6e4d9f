/** One match of a round. Each side is a large target, which asks for that side's points. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { otherSide, SIDES, type Side } from '@core/scoring';
import { pairName } from '@core/tournament';
import { playersOf, pointsOf, type AmericanoMatch } from '@core/tournament/americano';
import plusCircle from '@iconify-icons/mdi/plus-circle-outline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { namesOf } from '@/services/americanos/names';
import { radius, space, useColors } from '@/theme';
import { AppText, Panel, Row, SvgIcon, Tappable } from '../common';

interface Props {
  americano: Americano;
  match: AmericanoMatch;
  /** From 0. */
  court: number;
  onScore: (side: Side) => void;
}

export default function CourtCard({ americano, match, court, onScore }: Props): ReactNode {
  const colors = useColors();
  const me = useAccount();
  const points = match.score === null ? null : pointsOf(americano, match.score);
  const courtName = t('Court {number}', { number: court + 1 });
  const isMine = americano.players.some(
    ({ id, person }) => person.id === me.id && playersOf([match]).includes(id),
  );

  function half(side: Side): ReactNode {
    const names = namesOf(americano, match[side]);
    const pair = pairName(names);
    const hasWon = points !== null && points[side] > points[otherSide(side)];
    const color = hasWon ? colors.onBall : colors.onSurface;
    return (
      <Tappable
        key={side}
        aria-label={points ? `${pair}: ${points[side]}` : t('{pair}: no score yet', { pair })}
        disabled={!americano.mayChange}
        onPress={() => onScore(side)}
        style={[styles.half, { backgroundColor: hasWon ? colors.ball : colors.surfaceVariant }]}
      >
        {names.map((name, at) => (
          <AppText key={at} variant="titleMedium" centred numberOfLines={1} style={{ color }}>
            {name}
          </AppText>
        ))}
        <View style={styles.points}>
          {points || !americano.mayChange ? (
            <AppText variant="headlineMedium" style={{ color }}>
              {points?.[side] ?? '–'}
            </AppText>
          ) : (
            <SvgIcon icon={plusCircle} size={28} color={colors.primary} />
          )}
        </View>
      </Tappable>
    );
  }

  return (
    <Panel role="group" aria-label={courtName} style={styles.card}>
      <Row style={styles.heading}>
        <AppText variant="labelLarge" tone="muted" grow>
          {courtName}
        </AppText>
        {isMine && (
          <AppText variant="labelLarge" tone="accent">
            {t('Your match')}
          </AppText>
        )}
      </Row>
      <Row>{SIDES.map(half)}</Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: space.sm },
  heading: { paddingHorizontal: space.sm },
  half: { flex: 1, minWidth: 0, padding: space.sm, borderRadius: radius.field },
  points: { minHeight: 40, alignItems: 'center', justifyContent: 'center' },
});
