/** Scores that are being kept, wait to be sent, or wait for the player's answer. */
import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import { claimedOutcome, OUTCOME_NAMES } from '@core/matches';
import { writeScore } from '@core/scoring';
import checkCircle from '@iconify-icons/mdi/check-circle-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import { useServerData } from '@/hooks';
import { dotted } from '@/services/format';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { formatSide } from '@/services/matches/words';
import { begunBoard, scoreOn } from '@/services/scoreboard/board';
import { formatPlayers, formatSets } from '@/services/scoreboard/words';
import { useScoreboard } from '@/stores/scoreboard';
import type { Pending } from './pending';

export function useBegunScoreboard(): Pending[] {
  const navigation = useNavigation();
  const board = useScoreboard(begunBoard);
  if (!board) return [];
  const isOver = board.result ?? scoreOn(board).winner;
  return [
    {
      id: 'scoreboard',
      icon: scoreboard,
      title: isOver ? t('A score to save') : t('Back to the scoreboard'),
      detail: dotted(formatSets(board), formatPlayers(board)),
      onPress: () => navigation.navigate('Scoreboard'),
    },
  ];
}

export function useUnsentResults(): Pending[] {
  const navigation = useNavigation();
  // So that the log can offer opponents at a court with no signal.
  useServerData(matchesApi.usualPlayers, {});
  const unsent = matchOutbox.useItems();
  if (unsent.length === 0) return [];
  const refused = unsent.filter(({ refusal }) => refusal);
  const count = refused.length || unsent.length;
  return [
    {
      id: 'unsent',
      icon: cloudUpload,
      title:
        refused.length > 0
          ? t('{count, plural, one {# match} other {# matches}} not sent', { count })
          : t('{count, plural, one {# match} other {# matches}} waiting to send', { count }),
      detail: refused.at(0)?.refusal ?? t('Sent as soon as you’re online'),
      onPress: () => navigation.navigate('History'),
    },
  ];
}

export function useResultsToAnswer(): Pending[] {
  const navigation = useNavigation();
  const results = useServerData(historyApi.awaitingMe, {}).data?.items ?? [];
  return results.map(({ id, status, opponents, score }) => {
    const outcome = claimedOutcome(score);
    const claim = `${outcome ? `${OUTCOME_NAMES[outcome]} ` : ''}${writeScore(score)}`;
    return {
      id,
      icon: checkCircle,
      title: status === 'disputed' ? t('A result was disputed') : t('Confirm a result'),
      detail: dotted(formatSide(opponents), claim),
      shortDetail: formatSide(opponents),
      onPress: () => navigation.navigate('Match', { id }),
    };
  });
}
