import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import ChannelScreen from './ChannelScreen';
import GroupAboutScreen from './GroupAboutScreen';
import { EditGroupScreen, NewGroupScreen } from './GroupEditorScreens';
import GroupScreen from './GroupScreen';
import GroupsScreen from './GroupsScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    CityChannel: undefined;
    ClubGroups: undefined;
    NewClubGroup: undefined;
    ClubGroup: { id: string };
    ClubGroupAbout: { id: string };
    EditClubGroup: { id: string };
  }
}

const access = 'member';

export const clubGroupScreens = {
  CityChannel: {
    path: 'club/channel',
    title: () => t('City channel'),
    access,
    screen: ChannelScreen,
  },
  ClubGroups: { path: 'club/groups', title: () => t('Groups'), access, screen: GroupsScreen },
  NewClubGroup: {
    path: 'club/groups/new',
    title: () => t('New group'),
    access,
    screen: NewGroupScreen,
  },
  ClubGroup: { path: 'club/groups/:id', title: () => t('Group'), access, screen: GroupScreen },
  ClubGroupAbout: {
    path: 'club/groups/:id/about',
    title: () => t('Group'),
    access,
    screen: GroupAboutScreen,
  },
  EditClubGroup: {
    path: 'club/groups/:id/edit',
    title: () => t('Edit group'),
    access,
    screen: EditGroupScreen,
  },
} satisfies ScreenTable;
