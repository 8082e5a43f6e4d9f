/** Who else is in a match and what they answered, with a way to fill a free place. */
import { invitesApi, type Invite } from '@core/api/invites';
import { extraPlayerRefusal, stillIn, type Answer } from '@core/invites';
import { t, translatedTable } from '@core/language';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/hooks';
import { dotted } from '@/services/format';
import { useColors } from '@/theme';
import { Column, IconAction, ItemRow, Panel, Row } from '../../common';
import GuestPicker from '../GuestPicker';

interface Props {
  invite: Invite;
  now: Date;
}

type Player = Invite['others'][number];

const ANSWER_NAMES: Record<Answer, string> = translatedTable(() => ({
  waiting: t('No answer yet'),
  accepted: t('Said yes'),
  declined: t('Can’t play'),
}));

function describe(player: Player, { me }: Invite): string {
  if (!me) return t('Posted this match');
  return dotted(
    player.side === me.side ? t('Your partner') : t('Opponent'),
    ANSWER_NAMES[player.answer],
  );
}

function PlayerRow({ player, invite }: { player: Player; invite: Invite }): ReactNode {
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
          onPress={id ? () => navigation.navigate('Player', { id, sport, discipline }) : undefined}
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
  const [isPicking, setPicking] = useState(false);
  const add = useAction(invitesApi.addPlayer);
  const hasRoom = !extraPlayerRefusal(invite, now);
  if (invite.others.length === 0 && !hasRoom) return null;
  return (
    <Panel tight>
      {invite.others.map((player, index) => (
        <PlayerRow key={player.id ?? index} player={player} invite={invite} />
      ))}
      {hasRoom && (
        <ItemRow icon={accountPlus} title={t('Invite a player')} onPress={() => setPicking(true)} />
      )}
      <GuestPicker
        title={t('Invite a player')}
        isOpen={isPicking}
        onClose={() => setPicking(false)}
        sport={invite.sport}
        city={invite.city}
        takenIds={stillIn(invite.others).map(({ id }) => id)}
        onPick={({ id: playerId }) =>
          playerId && add.run({ params: { id: invite.id }, body: { playerId } })
        }
      />
    </Panel>
  );
}
