/** The points that a match gave, why, and what they changed. */
import type { MatchDetail } from '@core/api/matchShapes';
import type { Award } from '@core/api/ranking';
import { t } from '@core/language';
import { classForPoints, WIN_POINTS } from '@core/ranking';
import trendingUp from '@iconify-icons/mdi/trending-up';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Action, Callout, Panel, Row, AppText } from '../../common';

interface Props {
  match: MatchDetail;
  award: Award;
}

type Fact = [label: string, value: string];

const factRow = ([label, value]: Fact): ReactNode => (
  <Row key={label} accessible>
    <AppText tone="muted" grow>
      {label}
    </AppText>
    <AppText variant="titleSmall">{value}</AppText>
  </Row>
);

function formatMove({ positionBefore, positionAfter }: Award): string {
  if (positionBefore === null) return t('New at #{position}', { position: String(positionAfter) });
  return positionBefore === positionAfter
    ? t('Still #{position}', { position: String(positionAfter) })
    : `#${positionBefore} → #${positionAfter}`;
}

export default function AwardPanel({ match, award }: Props): ReactNode {
  const navigation = useNavigation();
  const { sport, discipline } = match;
  const { points, totalAfter, ownClass, opposingClass } = award;
  const bonus = Math.max(points - WIN_POINTS, 0);
  const newClass = classForPoints(totalAfter);
  const reasons = compact<Fact | false>([
    [match.score.winner === 'a' ? t('For the win') : t('For playing'), `+${points - bonus}`],
    bonus > 0 && [
      t('For beating Class {opposingClass} from Class {ownClass}', { opposingClass, ownClass }),
      `+${bonus}`,
    ],
  ]);
  const changes = compact<Fact | false>([
    [t('Your points'), `${totalAfter - points} → ${totalAfter}`],
    award.positionAfter !== null && [t('Your position'), formatMove(award)],
  ]);
  return (
    <Panel>
      <AppText variant="headlineSmall" role="heading" aria-level={2}>
        {t('+{points} points', { points })}
      </AppText>
      {newClass !== classForPoints(totalAfter - points) && (
        <Callout
          tone="ball"
          icon={trendingUp}
          text={t('You moved up to Class {rankClass}.', { rankClass: newClass })}
        />
      )}
      {reasons.map(factRow)}
      <Divider />
      {changes.map(factRow)}
      <Action
        kind="tonal"
        label={t('See the ranking')}
        onPress={() =>
          navigation.navigate(
            'Home',
            { screen: 'Ranking', params: { sport, discipline } },
            { pop: true },
          )
        }
      />
    </Panel>
  );
}
