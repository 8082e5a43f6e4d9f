/** One result in a list: won or lost, against whom, when, and the score. */
import { t } from '@core/language';
import { OUTCOME_NAMES, type Outcome } from '@core/matches';
import { SPORT_NAMES } from '@core/profile';
import { writeScore } from '@core/scoring';
import { callName } from '@core/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks';
import { dotted, formatDayPlayed } from '@/services/format';
import type { ReadyMatch } from '@/services/matches/matchDraft';
import { formatSide } from '@/services/matches/words';
import { radius, space, useColors } from '@/theme';
import { Column, Panel, Row, AppText } from '../common';

interface Props {
  match: Pick<ReadyMatch, 'sport' | 'playedOn' | 'partner' | 'opponents' | 'score'>;
  /** Null for a match that doesn't count, or has no winner. */
  outcome: Outcome | null;
  place?: string;
  /** Under the score: its points, or its status. */
  end: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
}

// The typeface's own space is too narrow to tell "6 10" from "610".
const EN_SPACE = '\u2002';

export default function ResultTile({
  match,
  outcome,
  place,
  end,
  onPress,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const { city, sports } = useAccount();
  const hasWon = outcome === 'won';
  return (
    <Panel onPress={onPress} style={styles.tile}>
      <Row gap="md">
        <View
          role="img"
          aria-label={outcome ? OUTCOME_NAMES[outcome] : t('No win or loss')}
          style={[styles.mark, { backgroundColor: hasWon ? colors.ball : colors.surfaceVariant }]}
        >
          <AppText variant="labelLarge" style={hasWon && { color: colors.onBall }}>
            {outcome ? OUTCOME_NAMES[outcome][0] : '–'}
          </AppText>
        </View>
        <Column grow>
          <Row wrap style={styles.headline}>
            <AppText variant="titleMedium" numberOfLines={2} style={styles.names}>
              {formatSide(match.opponents, match.partner ? [match.partner] : [])}
            </AppText>
            <AppText variant="titleMedium">
              {writeScore(match.score).replaceAll(' ', EN_SPACE)}
            </AppText>
          </Row>
          <Row>
            <AppText tone="muted" numberOfLines={2} grow>
              {dotted(
                formatDayPlayed(match.playedOn, city.timeZone),
                match.sport !== sports[0] && SPORT_NAMES[match.sport],
                match.partner &&
                  t('with {name}', { name: callName(match.partner, match.opponents) }),
                place,
              )}
            </AppText>
            {end}
          </Row>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: space.md, gap: space.sm },
  mark: {
    minWidth: 32,
    minHeight: 30,
    borderRadius: radius.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  headline: { justifyContent: 'space-between', rowGap: 0 },
  names: { flexShrink: 1, minWidth: 0 },
});
