/** Invite, Connect and Chat, on a player's profile. */
import { connectionsApi } from '@core/api/contacts';
import type { PlayerProfile } from '@core/api/players';
import { t } from '@core/language';
import type { Discipline, Sport } from '@core/profile';
import { firstName } from '@core/text';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { carriedContest } from '@/services/invites/carriedContest';
import { Action, Column, Row, AppText } from '../../common';
import ConnectAction from './ConnectAction';
import RequestAnswer from './RequestAnswer';

interface Props {
  player: PlayerProfile;
  /** What the list that led here was showing. */
  sport?: Sport;
  discipline?: Discipline;
}

export default function ContactActions({ player, sport, discipline }: Props): ReactNode {
  const navigation = useNavigation();
  const { id } = player;
  const link = { playerId: id, ...carriedContest({ sport, discipline }) };
  const status = useServerData(connectionsApi.get, { params: { id } }).data?.tie;
  return (
    <Column gap="sm">
      {status === 'asking' && (
        <>
          <AppText variant="titleSmall">
            {t('{name} wants to connect', { name: firstName(player.name) })}
          </AppText>
          <RequestAnswer askerId={id} />
        </>
      )}
      <Action
        kind="ball"
        icon={calendarPlus}
        label={t('Invite to play')}
        onPress={() => navigation.navigate('NewInvite', link)}
      />
      <Row>
        {status !== 'asking' && <ConnectAction player={player} status={status} />}
        <Action
          grow
          kind="tonal"
          icon={chatOutline}
          label={t('Chat')}
          onPress={() => navigation.navigate('ChatWith', link)}
        />
      </Row>
    </Column>
  );
}
