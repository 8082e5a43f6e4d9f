/** The points chart of one of the player's rankings, with a choice where they have several. */
import { rankingApi } from '@core/api/ranking';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import { contestName, lowerContestName, type ContestKind } from '@core/ranking';
import { useState, type ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { ChipChoices, Heading, Panel, Row, AppText } from '../../common';
import PointsChart from './PointsChart';

interface Props {
  sport?: Sport;
}

const keyOf = ({ sport, discipline }: ContestKind): string => `${sport}/${discipline}`;

export default function PointsPanel({ sport }: Props): ReactNode {
  const [chosen, setChosen] = useState('');
  const all = useServerData(rankingApi.pointsHistory, {}).data?.items ?? [];
  const histories = all.filter((history) => !sport || history.sport === sport);
  const shown = histories.find((history) => keyOf(history) === chosen) ?? histories[0];
  if (!shown) return null;
  return (
    <Panel>
      <Row wrap>
        <Heading>{t('Points')}</Heading>
        <AppText tone="muted">
          {t('{points} in {contest}', {
            points: shown.steps.at(-1)!.total,
            contest: lowerContestName(shown),
          })}
        </AppText>
      </Row>
      <PointsChart history={shown} />
      {histories.length > 1 && (
        <ChipChoices
          inline
          label={t('Ranking shown')}
          options={histories.map((history) => ({
            value: keyOf(history),
            label: contestName(history),
          }))}
          value={keyOf(shown)}
          onChange={setChosen}
        />
      )}
    </Panel>
  );
}
