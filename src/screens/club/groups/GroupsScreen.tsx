/** My groups, then the others of my city. */
import { groupsApi } from '@core/api/club/groups';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import plus from '@iconify-icons/mdi/plus';
import { useState, type ReactNode } from 'react';
import GroupTile from '@/components/club/groups/GroupTile';
import { Heading, IconAction, ListFrame, SearchField } from '@/components/common';
import { useAccount, useDebounced, useServerList } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';

export default function GroupsScreen({ navigation }: ScreenProps<'ClubGroups'>): ReactNode {
  const { id, city } = useAccount();
  const [typed, setTyped] = useState('');
  const mine = useServerList(groupsApi.mine, {}).items ?? [];
  const others = useServerList(
    groupsApi.find,
    { query: { name: useDebounced(typed) } },
    { keepPrevious: true },
  );
  const start = { label: t('Start a group'), onPress: () => navigation.navigate('NewClubGroup') };
  return (
    <ListFrame
      title={t('Groups')}
      actions={<IconAction icon={plus} {...start} />}
      header={
        <>
          {mine.map(({ last, unread, ...group }) => (
            <GroupTile
              key={group.id}
              group={group}
              unread={unread}
              detail={
                last
                  ? `${last.sender.id === id ? t('You') : firstName(last.sender.name)}: ${last.text}`
                  : t('No messages yet')
              }
            />
          ))}
          <Heading>{t('Find a group in {city}', { city: city.name })}</Heading>
          <SearchField label={t('Search groups')} value={typed} onChange={setTyped} />
        </>
      }
      source={others}
      keyOf={(group) => group.id}
      renderItem={(group) => (
        <GroupTile
          group={group}
          detail={dotted(
            t('group::{count, plural, one {# member} other {# members}}', { count: group.size }),
            group.about,
          )}
        />
      )}
      empty={{
        icon: accountGroup,
        title: typed ? t('No group by that name') : t('No groups to join yet'),
        message: t('Gather the people you’d like to play every week.'),
        action: start,
      }}
    />
  );
}
