/** Stops a weekly game from asking me. */
import { gamesApi } from '@core/api/games';
import { hasPlace } from '@core/invites';
import { t } from '@core/language';
import exitToApp from '@iconify-icons/mdi/exit-to-app';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import type { OpenMatch } from '@/services/invites/openMatch';
import { toast } from '@/stores/prompts';
import { ItemRow, Panel } from '../../common';

interface Props {
  game: OpenMatch;
}

export default function LeaveGameRow({ game: { id, me } }: Props): ReactNode {
  const navigation = useNavigation();
  const params = { id, playerId: useAccount().id };
  const staysThisWeek = me && (hasPlace(me) || me.answer === 'queued');
  const leave = useAction(gamesApi.removeRegular, {
    onDone() {
      toast(t('You’re no longer a regular.'));
      if (!staysThisWeek) navigation.dispatch(StackActions.popTo('Home'));
    },
  });
  const question = {
    title: t('Stop being a regular?'),
    message: staysThisWeek
      ? t('We won’t ask you again. Your answer for this week stands.')
      : t('We won’t ask you again, and you leave the game’s chat.'),
    confirmLabel: t('Leave'),
    cancelLabel: t('Stay'),
  };
  return (
    <Panel tight>
      <ItemRow
        icon={exitToApp}
        title={t('Stop being a regular')}
        end={null}
        onPress={() => void leave.runIfSure(question, { params })}
      />
    </Panel>
  );
}
