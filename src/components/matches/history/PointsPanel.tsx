/** The points chart of one of the player's rankings, with a choice where they have several. */
import { rankingApi } from '@core/api/ranking';
import { t } from '@core/language';
import type { Sport } from '@core/profile';
import { contestName } from '@core/ranking';
import { useState, type ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { ChipChoices, Heading, Panel, Row, AppText } from '../../common';
import PointsChart from './PointsChart';

interface Props {
  sport?: Sport;
}

export default function PointsPanel({ sport }: Props): ReactNode {
  const [chosen, setChosen] = useState('');
  const all = useServerData(rankingApi.trails, {}).data?.items ?? [];
  const trails = all.filter((trail) => !sport || trail.sport === sport);
  const shown = trails.find((trail) => contestName(trail) === chosen) ?? trails[0];
  if (!shown) return null;
  return (
    <Panel>
      <Row wrap>
        <Heading>{t('Points')}</Heading>
        <AppText tone="muted">{`${shown.steps.at(-1)?.total} in ${contestName(shown).toLowerCase()}`}</AppText>
      </Row>
      <PointsChart trail={shown} />
      {trails.length > 1 && (
        <ChipChoices
          inline
          label={t('Ranking shown')}
          options={trails.map(contestName).map((name) => ({ value: name, label: name }))}
          value={contestName(shown)}
          onChange={setChosen}
        />
      )}
    </Panel>
  );
}
