/** One sport on a profile: the self-rated level beside the measured one, results and places. */
import type { MeasuredLevel, SportRecord } from '@core/api/matchHistory';
import { t, translatedTable } from '@core/language';
import { winPercent } from '@core/matches';
import { DISCIPLINE_NAMES, formatLevel, SPORT_NAMES } from '@core/profile';
import { classForPoints } from '@core/ranking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/services/format';
import { Column, Panel, Row, Tag, AppText } from '../common';
import LevelOffer from './LevelOffer';

interface Props extends SportRecord {
  isMine: boolean;
}

const CERTAINTY_NAMES = translatedTable(() => ({
  low: t('An early guess'),
  fair: t('Fairly sure'),
  high: t('Quite sure'),
}));

function formatCertainty(measured: MeasuredLevel | null): string {
  if (!measured) return t('The measured level appears within a minute of a first confirmed match.');
  const { certainty, margin, matches } = measured;
  const basis = t(
    '{certainty}: measured to about ±{margin} from the games of {count, plural, one {# match} other {# matches}}.',
    { certainty: CERTAINTY_NAMES[certainty], margin: formatLevel(margin), count: matches },
  );
  return certainty === 'high'
    ? basis
    : `${basis} ${t('Matches against different people make it surer.')}`;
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
    record.played > 0
      ? [t('Won of {count}', { count: record.played }), `${winPercent(record)}%`]
      : [t('Matches'), '0'],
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
            {dotted(`${DISCIPLINE_NAMES[discipline]} #${position}`, t('{points} pts', { points }))}
          </AppText>
          <Tag tone="mint" label={t('Class {rankClass}', { rankClass: classForPoints(points) })} />
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '28%' } });
