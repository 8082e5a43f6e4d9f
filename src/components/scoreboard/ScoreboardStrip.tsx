/** In every tab's header: the way back to a match whose score is being kept. */
import { t } from '@core/language';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { dotted } from '@/services/format';
import { begunBoard, scoreOn } from '@/services/scoreboard/board';
import { formatPlayers, formatSets } from '@/services/scoreboard/words';
import { useScoreboard } from '@/stores/scoreboard';
import HeaderStrip from '../common/HeaderStrip';

export default function ScoreboardStrip(): ReactNode {
  const navigation = useNavigation();
  const board = useScoreboard(begunBoard);
  if (!board) return null;
  const isOver = board.result ?? scoreOn(board).winner;
  return (
    <HeaderStrip
      icon={scoreboard}
      title={isOver ? t('A score to save') : t('Back to the scoreboard')}
      detail={dotted(formatSets(board), formatPlayers(board))}
      onPress={() => navigation.navigate('Scoreboard')}
    />
  );
}
