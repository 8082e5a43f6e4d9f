/** A group's conversation or, before joining, what the group is about. */
import { groupsApi } from '@core/api/club/groups';
import { t } from '@core/language';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import type { ReactNode } from 'react';
import Conversation from '@/components/chat/Conversation';
import { IconAction } from '@/components/common';
import { useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import GroupAboutScreen from './GroupAboutScreen';

export default function GroupScreen({ route, navigation }: ScreenProps<'ClubGroup'>): ReactNode {
  const group = useServerData(groupsApi.get, { params: route.params }).data;
  if (!group?.isJoined) return <GroupAboutScreen route={route} />;
  return (
    <Conversation
      isRoom
      threadId={group.id}
      title={group.name}
      actions={
        <IconAction
          icon={accountGroup}
          label={t('About this group')}
          onPress={() => navigation.navigate('ClubGroupAbout', route.params)}
        />
      }
      empty={{
        icon: accountGroup,
        title: t('No messages yet'),
        message: t('Any member in your city can join this group and read it.'),
      }}
    />
  );
}
