/** Who else is in a match and what they answered, with a way to fill a free place. */
import type { Invite } from '@core/api/invites';
import { addGuestRefusal, extraPlayerRefusal, hostingRefusal, type Answer } from '@core/invites';
import { t, translatedTable } from '@core/language';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import plus from '@iconify-icons/mdi/plus';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted } from '@/services/format';
import { isOpenMatch, type Participant } from '@/services/invites/openMatch';
import { useColors } from '@/theme';
import { Column, IconAction, ItemRow, Panel, Row } from '../../common';
import AddGuestSheet from '../game/AddGuestSheet';
import RosterSheet from '../game/RosterSheet';
import ExtraPlayerPicker from './ExtraPlayerPicker';

interface Props {
  invite: Invite;
  now: Date;
}

interface RowProps {
  player: Participant;
  invite: Invite;
  onOpen: (playerId: string) => void;
}

const ANSWER_NAMES: Partial<Record<Answer, string>> = translatedTable(() => ({
  waiting: t('No answer yet'),
  accepted: t('Said yes'),
  declined: t('Can’t play'),
}));

function describe(player: Participant, { me }: Invite): string {
  if (!me || me.answer === 'requested') return t('Host');
  return dotted(
    player.side === me.side ? t('Your partner') : t('Opponent'),
    ANSWER_NAMES[player.answer],
  );
}

function PlayerRow({ player, invite, onOpen }: RowProps): ReactNode {
  const navigation = useNavigation();
  const { primary } = useColors();
  const { id, name } = player;
  const { sport, discipline } = invite;
  return (
    <Row>
      <Column grow>
        <ItemRow
          person={player}
          title={name}
          detail={describe(player, invite)}
          end={null}
          onPress={id ? () => onOpen(id) : undefined}
        />
      </Column>
      {id && (
        <IconAction
          icon={chatOutline}
          color={primary}
          label={t('Chat with {name}', { name })}
          onPress={() => navigation.navigate('ChatWith', { playerId: id, sport, discipline })}
        />
      )}
    </Row>
  );
}

export default function InvitePlayers({ invite, now }: Props): ReactNode {
  const navigation = useNavigation();
  const { pool } = useAccount();
  const [adding, setAdding] = useState<'player' | 'guest' | null>(null);
  const [openedId, setOpenedId] = useState<string | null>(null);
  const { sport, discipline } = invite;
  const openProfile = (id: string): void =>
    navigation.navigate('Player', { id, sport, discipline });
  const players = invite.others.filter(({ answer }) => answer !== 'requested');
  const guests = invite.opening?.guests ?? [];
  const hasRoom = !extraPlayerRefusal(invite, now);
  if (players.length + guests.length === 0 && !hasRoom) return null;
  return (
    <Panel tight>
      {players.map((player, index) => (
        <PlayerRow
          key={player.id ?? index}
          player={player}
          invite={invite}
          onOpen={hostingRefusal(invite, now) ? openProfile : setOpenedId}
        />
      ))}
      {guests.map(({ id, name }) => (
        <ItemRow
          key={id}
          person={{ name, photoId: null }}
          title={name}
          detail={t('Guest')}
          onPress={() => setOpenedId(id)}
        />
      ))}
      {hasRoom && (
        <ItemRow
          icon={accountPlus}
          title={t('Invite a player')}
          onPress={() => setAdding('player')}
        />
      )}
      <ExtraPlayerPicker
        invite={invite}
        isOpen={adding === 'player'}
        onClose={() => setAdding(null)}
      />
      {isOpenMatch(invite) && (
        <>
          {!addGuestRefusal(invite, pool, now) && (
            <ItemRow icon={plus} title={t('Add a guest')} onPress={() => setAdding('guest')} />
          )}
          {adding === 'guest' && <AddGuestSheet game={invite} onClose={() => setAdding(null)} />}
          <RosterSheet game={invite} entryId={openedId} onClose={() => setOpenedId(null)} />
        </>
      )}
    </Panel>
  );
}
