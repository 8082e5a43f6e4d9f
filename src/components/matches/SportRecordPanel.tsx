/** One sport on a profile: the self-rated level beside the measured one, results and places. */
import type { MeasuredLevel, SportRecord } from '@core/api/matchHistory';
import { t } from '@core/language';
import { winPercent } from '@core/matches';
import { DISCIPLINE_NAMES, formatLevel, SPORT_NAMES } from '@core/profile';
import { classForPoints } from '@core/ranking';
import { counted } from '@core/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/services/format';
import { Column, Panel, Row, Tag, AppText } from '../common';
import LevelOffer from './LevelOffer';

interface Props extends SportRecord {
  isMine: boolean;
}

const CERTAINTY_NAMES = { low: 'An early guess', fair: 'Fairly sure', high: 'Quite sure' };

function formatCertainty(measured: MeasuredLevel | null): string {
  if (!measured) return t('The measured level appears within a minute of a first confirmed match.');
  const { certainty, margin, matches } = measured;
  const advice = certainty === 'high' ? '' : ' Matches against different people make it surer.';
  return `${CERTAINTY_NAMES[certainty]}: measured to about ±${formatLevel(margin)} from the games of ${counted(matches, 'match', 'matches')}.${advice}`;
}

export default function SportRecordPanel({
  sport,
  selfRated,
  measured,
  record,
  placings,
  isMine,
}: Props): ReactNode {
  const figures = [
    [t('Self-rated'), formatLevel(selfRated)],
    [t('Measured'), measured ? formatLevel(measured.level) : '–'],
    record.played > 0 ? [`Won of ${record.played}`, `${winPercent(record)}%`] : [t('Matches'), '0'],
  ];
  return (
    <Panel title={SPORT_NAMES[sport]}>
      <Row wrap>
        {figures.map(([label, value]) => (
          <Column key={label} accessible style={styles.figure}>
            <AppText variant="headlineSmall">{value}</AppText>
            <AppText tone="muted">{label}</AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="bodySmall" tone="muted">
        {formatCertainty(measured)}
      </AppText>
      {isMine && measured?.suggestion ? (
        <LevelOffer sport={sport} level={measured.suggestion} selfRated={selfRated} />
      ) : null}
      {placings.map(({ discipline, position, points }) => (
        <Row key={discipline}>
          <AppText variant="titleSmall" grow>
            {dotted(`${DISCIPLINE_NAMES[discipline]} #${position}`, `${points} pts`)}
          </AppText>
          <Tag tone="mint" label={`Class ${classForPoints(points)}`} />
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '28%' } });
