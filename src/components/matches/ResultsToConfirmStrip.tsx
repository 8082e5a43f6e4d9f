/** In the header: results that wait for the player, or the player's own that haven't gone out. */
import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { t } from '@core/language';
import { claimedOutcome, OUTCOME_NAMES } from '@core/matches';
import { writeScore } from '@core/scoring';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { dotted } from '@/services/format';
import { matchOutbox } from '@/services/matches/matchOutbox';
import { formatSide } from '@/services/matches/words';
import HeaderStrip from '../common/HeaderStrip';

function Strip(): ReactNode {
  const navigation = useNavigation();
  // So that the log can offer opponents at a court with no signal.
  useServerData(matchesApi.usualPlayers, {});
  const [first, ...rest] = useServerData(historyApi.awaitingMe, {}).data?.items ?? [];
  const unsent = matchOutbox.useItems();
  const refused = unsent.filter(({ refusal }) => refusal);

  if (unsent.length > 0) {
    const items = refused.length > 0 ? refused : unsent;
    const count = items.length;
    return (
      <HeaderStrip
        icon={cloudUpload}
        title={
          refused.length > 0
            ? t('{count, plural, one {# match} other {# matches}} not sent', { count })
            : t('{count, plural, one {# match} other {# matches}} waiting to send', { count })
        }
        detail={items[0].refusal ?? t('Sent as soon as you’re online')}
        onPress={() => navigation.navigate('History')}
      />
    );
  }
  if (!first) return null;
  const outcome = claimedOutcome(first.score);
  const claim = `${outcome ? `${OUTCOME_NAMES[outcome]} ` : ''}${writeScore(first.score)}`;
  return (
    <HeaderStrip
      icon={scoreboard}
      title={dotted(
        first.status === 'disputed' ? t('A result was disputed') : t('Confirm a result'),
        rest.length > 0 && t('{count} more', { count: rest.length }),
      )}
      detail={dotted(formatSide(first.opponents), claim)}
      onPress={() => navigation.navigate('Match', { id: first.id })}
    />
  );
}

export default function ResultsToConfirmStrip(): ReactNode {
  return useAccount().isPlayer && <Strip />;
}
