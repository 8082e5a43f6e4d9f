/** The player's own place and points; in the ranking also the class, and the way to the next. */
import type { Placing } from '@core/api/ranking';
import { t } from '@core/language';
import {
  classForPoints,
  classProgress,
  LOSS_POINTS,
  seasonRule,
  type ClassProgress,
} from '@core/ranking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsShort } from '@/hooks';
import { space } from '@/theme';
import { Column, Meter, Panel, Row, Tag, AppText } from '../common';

interface Props {
  mine: Placing | null;
  /** The ranking that the position is in, such as "U16 tennis singles". */
  rankingName: string;
  season?: number;
  /** Icon buttons, in the last line. */
  actions: ReactNode;
}

function formatProgress(progress: ClassProgress | null): string {
  if (!progress) return t('You’re in the top class.');
  const { pointsToGo, winsToGo, nextClass } = progress;
  return pointsToGo <= LOSS_POINTS
    ? t('{points} points to Class {rankClass}: one more match', {
        points: pointsToGo,
        rankClass: nextClass,
      })
    : t(
        '{points} points to Class {rankClass}: {wins, plural, one {one more win} other {# more wins}}',
        { points: pointsToGo, rankClass: nextClass, wins: winsToGo },
      );
}

export default function PositionPanel({ mine, rankingName, season, actions }: Props): ReactNode {
  const isShort = useIsShort();
  const small = isShort ? 'bodySmall' : 'bodyMedium';
  const points = mine?.points ?? 0;
  const progress = classProgress(points);
  const nextStep = mine
    ? formatProgress(progress)
    : t('One confirmed match, won or lost, puts you in the ranking.');
  return (
    <Panel
      role="region"
      aria-label={t('Your position')}
      style={isShort ? styles.tight : styles.panel}
    >
      <Row>
        <Column grow>
          <AppText variant={small} tone="muted">
            {season
              ? t('Your {season} position in {ranking}', { season, ranking: rankingName })
              : t('Your position in {ranking}', { ranking: rankingName })}
          </AppText>
          <AppText variant={mine && !isShort ? 'displaySmall' : 'headlineSmall'}>
            {mine ? `#${mine.position}` : t('Not ranked yet')}
          </AppText>
        </Column>
        <Column gap="xs" style={styles.points}>
          {!season && (
            <Tag
              tone="ball"
              label={t('Class {rankClass}', { rankClass: classForPoints(points) })}
            />
          )}
          <AppText variant={isShort ? 'titleMedium' : 'titleLarge'}>
            {t('{points} pts', { points })}
          </AppText>
        </Column>
      </Row>
      {!season && <Meter label={t('Way to the next class')} share={progress?.share ?? 1} />}
      <Row>
        <AppText variant={small} tone="muted" grow>
          {season ? seasonRule() : nextStep}
        </AppText>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.sm },
  tight: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.md },
  points: { alignItems: 'flex-end' },
  actions: { columnGap: 0, marginTop: -space.sm, marginBottom: -space.sm, marginRight: -space.sm },
});
