/** Where I stand, and how many wins lie between me and the next class. */
import type { Career } from '@core/api/club/career';
import { t } from '@core/language';
import { classForPoints, classProgress, pointsForWin } from '@core/ranking';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '@/services/format';
import { radius, useColors } from '@/theme';
import { CourtBanner, Row, Tag, AppText } from '../../common';

interface Props {
  career: Pick<Career, 'points' | 'position'>;
}

export default function NextStepBanner({ career: { points, position } }: Props): ReactNode {
  const colors = useColors();
  const rankClass = classForPoints(points);
  const progress = classProgress(points);
  const upsets = progress
    ? Math.ceil(progress.pointsToGo / pointsForWin(rankClass, progress.nextClass))
    : 0;
  return (
    <CourtBanner>
      <Row>
        <AppText tone="onCourtMuted" grow>
          {dotted(
            t('{count, plural, one {# point} other {# points}}', { count: points }),
            position !== null && t('#{position} in your city', { position }),
          )}
        </AppText>
        <Tag tone="ball" label={t('Class {rankClass}', { rankClass })} />
      </Row>
      <AppText variant="headlineMedium" tone="onCourt">
        {progress
          ? t('{count, plural, one {# win} other {# wins}} to Class {rankClass}', {
              count: progress.winsToGo,
              rankClass: progress.nextClass,
            })
          : t('You’re in the top class')}
      </AppText>
      {progress && (
        <>
          <View style={[styles.bar, { backgroundColor: colors.courtGlass }]}>
            <View
              style={[
                styles.bar,
                { width: `${progress.share * 100}%`, backgroundColor: colors.ball },
              ]}
            />
          </View>
          <AppText tone="onCourtMuted">
            {t('{count, plural, one {# point} other {# points}} to go.', {
              count: progress.pointsToGo,
            })}
            {upsets < progress.winsToGo &&
              ` ${t('{count, plural, one {# win} other {# wins}} over a higher class would do it.', { count: upsets })}`}
          </AppText>
        </>
      )}
    </CourtBanner>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
