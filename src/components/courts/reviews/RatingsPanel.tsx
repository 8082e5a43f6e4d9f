/** A court's average, how its stars are spread, and the way to add one's own. */
import type { CourtDetail } from '@core/api/courtShapes';
import { writeRating } from '@core/courts';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Meter, Panel, Row, AppText } from '../../common';
import RateAction from './RateAction';
import Stars from './Stars';

interface Props {
  court: CourtDetail;
}

export default function RatingsPanel({ court }: Props): ReactNode {
  const { ratingAverage, ratingCount, starCounts } = court;
  const bars = starCounts.map((count, index) => (
    <Row key={index}>
      <AppText variant="bodySmall" tone="muted" style={styles.digit}>
        {index + 1}
      </AppText>
      <Column grow>
        <Meter
          label={t('Share with {count, plural, one {# star} other {# stars}}', {
            count: index + 1,
          })}
          share={count / ratingCount}
        />
      </Column>
    </Row>
  ));
  return (
    <Panel title={t('Ratings')}>
      {ratingCount === 0 ? (
        <AppText tone="muted">{t('Nobody has rated this court yet.')}</AppText>
      ) : (
        <Row gap="xl">
          <Column gap="xs" style={styles.average}>
            <AppText variant="displaySmall">{writeRating(ratingAverage)}</AppText>
            <Stars value={Math.round(ratingAverage)} />
            <AppText variant="bodySmall" tone="muted">
              {t('{count, plural, one {# rating} other {# ratings}}', { count: ratingCount })}
            </AppText>
          </Column>
          <Column grow>{bars.reverse()}</Column>
        </Row>
      )}
      {!court.isMine && <RateAction court={court} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center' },
  digit: { minWidth: space.sm },
});
