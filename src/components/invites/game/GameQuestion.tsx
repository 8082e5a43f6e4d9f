/** Home's question about the soonest game that I haven't answered. */
import { gamesApi } from '@core/api/games';
import { awaitsMyAnswer, inviteLink } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import calendarQuestion from '@iconify-icons/mdi/calendar-question-outline';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { dotted } from '@/services/format';
import { formatRoom } from '@/services/invites/gameWords';
import { isOfGroup } from '@/services/invites/openMatch';
import { sayWhereIStand } from '@/services/invites/sayWhereIStand';
import { formatStart } from '@/services/invites/words';
import { space } from '@/theme';
import { ItemRow, Panel } from '../../common';
import InOrOut from './InOrOut';

export default function GameQuestion(): ReactNode {
  const { city } = useAccount();
  const now = useNow();
  const game = useServerData(gamesApi.mine, {})
    .data?.items.filter(isOfGroup)
    .find((own) => awaitsMyAnswer(own, now));
  if (!game) return null;
  return (
    <Panel key={game.id} style={styles.panel}>
      <ItemRow
        icon={calendarQuestion}
        title={t('Are you playing?')}
        detail={dotted(
          formatStart(game, city.timeZone),
          game.court?.name ?? contestName(game),
          formatRoom(game.opening),
        )}
        onPress={() => openPath(inviteLink(game.id))}
      />
      <InOrOut game={game} onAnswered={() => sayWhereIStand(game.id)} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { paddingTop: space.sm, gap: space.sm } });
