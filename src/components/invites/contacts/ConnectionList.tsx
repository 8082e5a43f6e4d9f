/** My connections, each a tap away from an invite or a chat. */
import { connectionsApi } from '@core/api/contacts';
import { t } from '@core/language';
import accountMultiple from '@iconify-icons/mdi/account-multiple-outline';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import chatOutline from '@iconify-icons/mdi/chat-outline';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounced, useServerList } from '@/hooks';
import { space, useColors } from '@/theme';
import { Column, IconAction, ItemRow, ListFrame, Panel, SearchField } from '../../common';
import InviteFriendButton from '../../links/InviteFriendButton';
import { useFindPlayers } from '@/hooks/invites/useFindPlayers';

interface Props {
  header: ReactNode;
}

export default function ConnectionList({ header }: Props): ReactNode {
  const navigation = useNavigation();
  const { primary } = useColors();
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed.trim());
  const nobodyYet = {
    title: t('No connections yet'),
    message: t('Connect with players you’d like to meet again.'),
    action: useFindPlayers(),
  };
  const noneMatch = {
    title: t('No connection has that name'),
    action: { label: t('Show all'), onPress: () => setTyped('') },
  };
  return (
    <ListFrame
      title={t('Contacts')}
      actions={<InviteFriendButton />}
      source={useServerList(connectionsApi.list, { query: { name } }, { keepPrevious: true })}
      keyOf={({ id }) => id}
      empty={{ icon: accountMultiple, ...(name ? noneMatch : nobodyYet) }}
      header={
        <>
          {header}
          <SearchField label={t('Search connections')} value={typed} onChange={setTyped} />
        </>
      }
      renderItem={(person) => (
        <Panel tight style={styles.tile}>
          <Column grow>
            <ItemRow
              person={person}
              title={person.name}
              end={null}
              onPress={() => navigation.navigate('Player', { id: person.id })}
            />
          </Column>
          <IconAction
            icon={chatOutline}
            color={primary}
            label={t('Chat with {name}', { name: person.name })}
            onPress={() => navigation.navigate('ChatWith', { playerId: person.id })}
          />
          <IconAction
            icon={calendarPlus}
            color={primary}
            label={t('Invite {name}', { name: person.name })}
            onPress={() => navigation.navigate('NewInvite', { playerId: person.id })}
          />
        </Panel>
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
