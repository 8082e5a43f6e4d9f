/** One player or guest of an open match: the way to them, and what the host can do about them. */
import { gamesApi } from '@core/api/games';
import type { GameGuest } from '@core/api/invites';
import { hostingRefusal } from '@core/invites';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountOutline from '@iconify-icons/mdi/account-outline';
import calendarRemove from '@iconify-icons/mdi/calendar-remove-outline';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAction } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import type { OpenMatch, Participant } from '@/services/invites/openMatch';
import { Action, AppText, ItemRow, Panel, Sheet, SwitchRow } from '../../common';

interface Props {
  game: OpenMatch;
  /** Of a player or a guest; null while the sheet is closed. */
  entryId: string | null;
  onClose: () => void;
}

type PartProps = Omit<Props, 'entryId'> & { isHosting: boolean };

function GuestOptions({
  game,
  guest,
  isHosting,
  onClose,
}: PartProps & { guest: GameGuest }): ReactNode {
  const remove = useAction(gamesApi.removeGuest, { onDone: onClose });
  return (
    <>
      <AppText tone="muted">
        {guest.isRegular && game.opening.weekly
          ? t('A guest without an account, whose place is kept every week.')
          : t('A guest without an account, whose place is kept for this date.')}
      </AppText>
      {isHosting && (
        <Action
          kind="danger"
          label={t('Free this place')}
          isBusy={remove.isBusy}
          onPress={() => remove.run({ params: { id: game.id, guestId: guest.id } })}
        />
      )}
    </>
  );
}

function PlayerOptions({
  game,
  player,
  playerId,
  isHosting,
  onClose,
}: PartProps & { player: Participant; playerId: string }): ReactNode {
  const navigation = useNavigation();
  const { sport, discipline } = game;
  const name = firstName(player.name);
  const input = { params: { id: game.id, playerId } };
  const addRegular = useAction(gamesApi.addRegular);
  const removeRegular = useAction(gamesApi.removeRegular);
  const remove = useAction(gamesApi.removePlayer, { onDone: onClose });
  const markOut = useAction(gamesApi.markOut, { onDone: onClose });
  const outQuestion = {
    title: t('Mark {name} as out?', { name }),
    message: t('We’ll tell them. If anyone is waiting, the next gets their place.'),
    confirmLabel: t('Mark as out'),
  };
  const question = {
    title: t('Remove {name} from the game?', { name }),
    message: t('We’ll tell them. They can’t join again unless you invite them.'),
    confirmLabel: t('Remove'),
  };
  return (
    <>
      <Panel tight>
        <ItemRow
          icon={accountOutline}
          title={t('View profile')}
          onPress={() => {
            onClose();
            navigation.navigate('Player', { id: playerId, sport, discipline });
          }}
        />
        <ItemRow
          icon={chatOutline}
          title={t('Chat with {name}', { name })}
          onPress={() => {
            onClose();
            navigation.navigate('ChatWith', { playerId, sport, discipline });
          }}
        />
        {isHosting && game.opening.isGroup && player.answer !== 'declined' && (
          <ItemRow
            icon={calendarRemove}
            title={t('Can’t come this time')}
            end={null}
            onPress={() => void markOut.runIfSure(outQuestion, input)}
          />
        )}
        {isHosting && game.opening.weekly && (
          <SwitchRow
            label={t('player::Regular')}
            detail={t('Is asked every week.')}
            value={player.isRegular}
            onChange={(isRegular) => (isRegular ? addRegular : removeRegular).run(input)}
          />
        )}
      </Panel>
      {isHosting && (
        <Action
          kind="danger"
          label={t('Remove from the game')}
          isBusy={remove.isBusy}
          onPress={() => void remove.runIfSure(question, input)}
        />
      )}
    </>
  );
}

export default function RosterSheet({ game, entryId, onClose }: Props): ReactNode {
  const part = { game, onClose, isHosting: !hostingRefusal(game, useNow()) };
  const guest = game.opening.guests.find(({ id }) => id === entryId);
  const player = game.others.find(({ id }) => id === entryId);
  const name = (guest ?? player)?.name;
  if (!entryId || !name) return null;
  return (
    <Sheet isOpen title={name} onClose={onClose}>
      {guest && <GuestOptions {...part} guest={guest} />}
      {player && <PlayerOptions {...part} player={player} playerId={entryId} />}
    </Sheet>
  );
}
