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
import crown from '@iconify-icons/mdi/crown-outline';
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
import AmericanoRecord from '@/components/americanos/AmericanoRecord';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import MatchTile from '@/components/matches/MatchTile';
import { ChildChatTile, ChildContactTile } from '@/components/youth/activityTiles';
import ChildRow from '@/components/youth/ChildRow';
import MeetingTile from '@/components/youth/MeetingTile';
import { useServerData, useServerList, type ItemOf } from '@/hooks';
import { useLinkSeen } from '@/hooks/useNoticesSeen';
import type { ScreenProps } from '@/navigation/types';

const tabs = () =>
  optionsFrom({
    schedule: t('Schedule'),
    chats: t('Chats'),
    contacts: t('Contacts'),
    matches: t('Matches'),
  });
const scheduleViews = () => optionsFrom({ schedule: t('Coming up'), invites: t('All invites') });
const matchViews = () => optionsFrom({ matches: t('Results'), americanos: t('Americanos') });
const views = () => [...tabs(), ...scheduleViews(), ...matchViews()];
export type ChildView = ReturnType<typeof views>[number]['value'];

interface ListProps {
  child: Child;
  header: ReactNode;
  actions: ReactNode;
}

function listOf<Contract extends (typeof childActivityApi)[ChildView]>(
  contract: Contract,
  [icon, whenEmpty]: [Icon, (name: string) => string],
  draw: (item: ItemOf<Contract>, child: Child) => ReactElement,
): (props: ListProps) => ReactNode {
  return function ActivityList({ child, ...frame }) {
    const input = { params: { id: child.id }, query: {} } as InputOf<Contract>;
    return (
      <ListFrame
        {...frame}
        title={t('Activity')}
        source={useServerList(contract, input)}
        keyOf={(_, index) => String(index)}
        renderItem={(item) => draw(item, child)}
        empty={{ icon, title: whenEmpty(firstName(child.name)) }}
      />
    );
  };
}

const LISTS = {
  schedule: listOf(
    childActivityApi.schedule,
    [calendar, (name) => t('{name} hasn’t agreed to meet anyone', { name })],
    (invite, child) => <MeetingTile invite={invite} child={child} />,
  ),
  invites: listOf(
    childActivityApi.invites,
    [calendar, (name) => t('{name} has no invites', { name })],
    (invite, child) => <MeetingTile invite={invite} child={child} />,
  ),
  chats: listOf(
    childActivityApi.chats,
    [chat, (name) => t('{name} has no chats', { name })],
    (summary, child) => <ChildChatTile chat={summary} child={child} />,
  ),
  contacts: listOf(
    childActivityApi.contacts,
    [accountMultiple, (name) => t('{name} has no contacts', { name })],
    (contact) => <ChildContactTile contact={contact} />,
  ),
  matches: listOf(
    childActivityApi.matches,
    [tennisBall, (name) => t('{name} has no matches yet', { name })],
    (match) => <MatchTile match={match} />,
  ),
  americanos: listOf(
    childActivityApi.americanos,
    [crown, (name) => t('{name} hasn’t played an Americano', { name })],
    (americano) => <AmericanoRecord americano={americano} />,
  ),
};

export default function ChildScreen({ route, navigation }: ScreenProps<'Child'>): ReactNode {
  const { id } = route.params;
  const source = useServerData(guardianApi.child, { params: { id } });
  const view = chosenOption<ChildView>(views(), route.params.view);
  const tab = view === 'invites' ? 'schedule' : view === 'americanos' ? 'matches' : view;
  const show = (next: ChildView): void => navigation.setParams({ view: next });
  const List = LISTS[view];
  useLinkSeen(`/guardian/children/${id}${view === 'schedule' ? '' : `?view=${view}`}`);
  if (!source.data || isWithdrawn(source.error)) {
    return <WaitingFrame title={t('Activity')} source={source} />;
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
          <Segments label={t('Show')} options={tabs()} value={tab} onChange={show} />
          {tab === 'matches' && (
            <ChipChoices
              inline
              label={t('Matches')}
              options={matchViews()}
              value={view}
              onChange={show}
            />
          )}
          {tab === 'schedule' && (
            <ChipChoices
              inline
              label={t('Invites')}
              options={scheduleViews()}
              value={view}
              onChange={show}
            />
          )}
        </>
      }
    />
  );
}
