/** Opens the scoreboard for a plan or a fixture, and shows its score once it has one. */
import { t } from '@core/language';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { begunBoard } from '@/services/scoreboard/board';
import { setUpBoard } from '@/services/scoreboard/setUpBoard';
import { formatSets } from '@/services/scoreboard/words';
import { useScoreboard, type ScoredMatch } from '@/stores/scoreboard';
import { ItemRow, Panel } from '../common';

export default function KeepScoreRow({ match }: { match: ScoredMatch }): ReactNode {
  const navigation = useNavigation();
  const begun = useScoreboard(begunBoard);
  const own = begun?.match.key === match.key ? begun : null;

  async function open(): Promise<void> {
    await setUpBoard(match);
    navigation.navigate('Scoreboard');
  }

  return (
    <Panel tight>
      <ItemRow
        icon={scoreboard}
        title={own ? t('Back to the scoreboard') : t('Keep score')}
        detail={own ? formatSets(own) : undefined}
        onPress={open}
      />
    </Panel>
  );
}
