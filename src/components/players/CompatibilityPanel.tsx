/** The radar's score for one player, part by part. Without their hours it has no total, and no schedule part. */
import type { PlayerProfile } from '@core/api/players';
import type { PlayProfile } from '@core/api/profile';
import { t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import { compatibility, RADAR_WEIGHTS, wholePoints } from '@core/radar';
import type { ReactNode } from 'react';
import { Column, ItemRow, Meter, Panel, Row, AppText } from '../common';
import ScoreRing from './ScoreRing';

interface Props {
  mine: PlayProfile;
  theirs: PlayerProfile;
  /** Used if both play it; otherwise the first sport that both do. */
  sport?: Sport;
}

export default function CompatibilityPanel({ mine, theirs, sport: wanted }: Props): ReactNode {
  const common = mine.levels.flatMap((own) =>
    theirs.levels
      .filter(({ sport }) => sport === own.sport)
      .map(({ level }) => ({ ...own, theirLevel: level })),
  );
  const shared = common.find(({ sport }) => sport === wanted) ?? common.at(0);
  if (!shared) return null;
  const { score, breakdown } = compatibility(
    { ...mine, level: shared.level },
    { ...theirs, level: shared.theirLevel },
  );
  const known = breakdown.filter(({ part }) => part !== 'schedule' || !theirs.hidesHours);
  const shown = wholePoints(
    known.map(({ points }) => points),
    score,
  );
  return (
    <Panel>
      <ItemRow
        title={t('How well you match')}
        detail={SPORT_NAMES[shared.sport]}
        end={theirs.hidesHours ? null : <ScoreRing score={score} />}
      />
      {known.map(({ part, points, text }, index) => (
        <Column key={part} gap="xs">
          <Row>
            <AppText grow>{text}</AppText>
            <AppText tone="muted">
              {t('{points} of {most}', { points: shown[index], most: RADAR_WEIGHTS[part] })}
            </AppText>
          </Row>
          <Meter label={text} share={points / RADAR_WEIGHTS[part]} />
        </Column>
      ))}
    </Panel>
  );
}
