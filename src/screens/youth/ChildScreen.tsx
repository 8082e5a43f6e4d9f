/** A child's schedule, chats, contacts and matches, as their guardian reads them. */
import { childActivityApi } from '@core/api/childActivity';
import type { InputOf } from '@core/api/endpoint';
import { guardianApi, type Child } from '@core/api/guardians';
import { t } from '@core/language';
import { firstName } from '@core/text';
import accountMultiple from '@iconify-icons/mdi/account-multiple-outline';
import accountRemove from '@iconify-icons/mdi/account-remove-outline';
import calendar from '@iconify-icons/mdi/calendar-clock';
import chat from '@iconify-icons/mdi/chat-outline';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import type { ReactElement, ReactNode } from 'react';
import {
  ChipChoices,
  chosenOption,
  IconAction,
  ListFrame,
  optionsFrom,
  Segments,
  WaitingFrame,
  type Icon,
} from '@/components/common';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import MatchTile from '@/components/matches/MatchTile';
import { ChildChatTile, ChildContactTile } from '@/components/youth/activityTiles';
import ChildRow from '@/components/youth/ChildRow';
import MeetingTile from '@/components/youth/MeetingTile';
import { useServerData, useServerList, type ItemOf } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import type { ScreenProps } from '@/navigation/types';

const TITLE = 'Activity';
const TABS = optionsFrom({
  schedule: 'Schedule',
  chats: 'Chats',
  contacts: 'Contacts',
  matches: 'Matches',
});
const SCHEDULE_VIEWS = optionsFrom({ schedule: 'Coming up', invites: 'All invites' });
const VIEWS = [...TABS, ...SCHEDULE_VIEWS];
export type ChildView = (typeof VIEWS)[number]['value'];

interface ListProps {
  child: Child;
  header: ReactNode;
  actions: ReactNode;
}

function listOf<Contract extends (typeof childActivityApi)[ChildView]>(
  contract: Contract,
  [icon, whenEmpty]: [Icon, string],
  draw: (item: ItemOf<Contract>, child: Child) => ReactElement,
): (props: ListProps) => ReactNode {
  return function ActivityList({ child, ...frame }) {
    const input = { params: { id: child.id }, query: {} } as InputOf<Contract>;
    return (
      <ListFrame
        {...frame}
        title={TITLE}
        source={useServerList(contract, input)}
        keyOf={(_, index) => String(index)}
        renderItem={(item) => draw(item, child)}
        empty={{ icon, title: `${firstName(child.name)} ${whenEmpty}` }}
      />
    );
  };
}

const LISTS = {
  schedule: listOf(
    childActivityApi.schedule,
    [calendar, 'hasn’t agreed to meet anyone'],
    (invite, child) => <MeetingTile invite={invite} child={child} />,
  ),
  invites: listOf(childActivityApi.invites, [calendar, 'has no invites'], (invite, child) => (
    <MeetingTile invite={invite} child={child} />
  )),
  chats: listOf(childActivityApi.chats, [chat, 'has no chats'], (summary, child) => (
    <ChildChatTile chat={summary} child={child} />
  )),
  contacts: listOf(childActivityApi.contacts, [accountMultiple, 'has no contacts'], (contact) => (
    <ChildContactTile contact={contact} />
  )),
  matches: listOf(childActivityApi.matches, [tennisBall, 'has no matches yet'], (match) => (
    <MatchTile match={match} />
  )),
};

export default function ChildScreen({ route, navigation }: ScreenProps<'Child'>): ReactNode {
  const { id } = route.params;
  const source = useServerData(guardianApi.child, { params: { id } });
  const view = chosenOption<ChildView>(VIEWS, route.params.view);
  const tab = view === 'invites' ? 'schedule' : view;
  const show = (next: ChildView): void => navigation.setParams({ view: next });
  const List = LISTS[view];
  useLinkSeen(`/guardian/children/${id}${view === 'schedule' ? '' : `?view=${view}`}`);
  if (!source.data || isWithdrawn(source.error)) {
    return <WaitingFrame title={TITLE} source={source} />;
  }
  return (
    <List
      child={source.data}
      actions={
        <IconAction
          icon={accountRemove}
          label={t('Delete this account')}
          onPress={() => navigation.navigate('DeleteChild', { id })}
        />
      }
      header={
        <>
          <ChildRow child={source.data} />
          <Segments label={t('Show')} options={TABS} value={tab} onChange={show} />
          {tab === 'schedule' && (
            <ChipChoices
              inline
              label={t('Invites')}
              options={SCHEDULE_VIEWS}
              value={view}
              onChange={show}
            />
          )}
        </>
      }
    />
  );
}
