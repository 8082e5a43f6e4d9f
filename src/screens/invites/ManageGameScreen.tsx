/** What a host can do to an open match: to one week of it, or to the whole game. */
import { gamesApi } from '@core/api/games';
import { invitesApi } from '@core/api/invites';
import { hostingRefusal } from '@core/invites';
import { t } from '@core/language';
import calendarEdit from '@iconify-icons/mdi/calendar-edit-outline';
import calendarRemove from '@iconify-icons/mdi/calendar-remove-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Action, DetailFrame, Heading, ItemRow, Panel } from '@/components/common';
import HandOverRow from '@/components/invites/game/HandOverRow';
import NotHosting from '@/components/invites/game/NotHosting';
import SkippedWeeksRow from '@/components/invites/game/SkippedWeeksRow';
import WithdrawAction from '@/components/invites/page/WithdrawAction';
import { useAction, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';
import { formatWeekly } from '@/services/invites/gameWords';
import { isOpenMatch, type OpenMatch } from '@/services/invites/openMatch';
import { formatDayAndTime } from '@/services/invites/words';
import { toast } from '@/stores/prompts';

interface Props {
  game: OpenMatch;
  onDone: () => void;
}

function ThisWeek({ game, onDone }: Props): ReactNode {
  const navigation = useNavigation();
  const params = { id: game.id };
  const when = formatDayAndTime(game.startsAt, game.city.timeZone);
  const skip = useAction(invitesApi.withdraw, { onDone });
  const question = {
    title: t('Skip {when}?', { when }),
    message: t('We’ll tell the players, and ask them about the week after.'),
    confirmLabel: t('week::Skip it'),
    cancelLabel: t('Keep it'),
  };
  return (
    <>
      <Heading>{when}</Heading>
      <Panel tight>
        <ItemRow
          icon={calendarEdit}
          title={t('Move this week')}
          detail={t('Another time or court, just once.')}
          onPress={() => navigation.dispatch(StackActions.replace('ProposeTime', params))}
        />
        <ItemRow
          icon={calendarRemove}
          title={t('Skip this week')}
          end={null}
          onPress={() => void skip.runIfSure(question, { params })}
        />
      </Panel>
    </>
  );
}

function EndAction({ game, onDone }: Props): ReactNode {
  const end = useAction(gamesApi.edit, {
    onDone() {
      toast(t('The game no longer repeats.'));
      onDone();
    },
  });
  const question = {
    title: t('End the weekly game?'),
    message: t('Its last date is {when}. You can still cancel that one.', {
      when: formatDayAndTime(game.startsAt, game.city.timeZone),
    }),
    confirmLabel: t('game::End it'),
    cancelLabel: t('Keep it'),
  };
  return (
    <Action
      kind="danger"
      label={t('End the weekly game')}
      isBusy={end.isBusy}
      onPress={() =>
        void end.runIfSure(question, { params: { id: game.id }, body: { isWeekly: false } })
      }
    />
  );
}

export default function ManageGameScreen({
  route,
  navigation,
}: ScreenProps<'ManageGame'>): ReactNode {
  const params = { id: route.params.id };
  const now = useNow();
  const showGame = (): void => navigation.popTo('Invite', params);
  return (
    <DetailFrame title={t('Manage the game')} source={useServerData(invitesApi.get, { params })}>
      {(game) => {
        if (!isOpenMatch(game) || hostingRefusal(game, now))
          return <NotHosting invite={game} now={now} />;
        const { weekly } = game.opening;
        return (
          <>
            {weekly && (
              <>
                <ThisWeek game={game} onDone={showGame} />
                <Heading>{formatWeekly(weekly)}</Heading>
              </>
            )}
            <Panel tight>
              <ItemRow
                icon={pencil}
                title={t('Change the game')}
                detail={t('Its places, levels, who can join and more.')}
                onPress={() => navigation.navigate('EditGame', params)}
              />
              {weekly && <SkippedWeeksRow weekly={weekly} />}
              <HandOverRow game={game} onDone={showGame} />
            </Panel>
            {weekly ? (
              <EndAction game={game} onDone={showGame} />
            ) : (
              <WithdrawAction invite={game} />
            )}
          </>
        );
      }}
    </DetailFrame>
  );
}
