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
  CityChannel: { path: 'club/channel', title: 'City channel', access, screen: ChannelScreen },
  ClubGroups: { path: 'club/groups', title: 'Groups', access, screen: GroupsScreen },
  NewClubGroup: { path: 'club/groups/new', title: 'New group', access, screen: NewGroupScreen },
  ClubGroup: { path: 'club/groups/:id', title: 'Group', access, screen: GroupScreen },
  ClubGroupAbout: {
    path: 'club/groups/:id/about',
    title: 'Group',
    access,
    screen: GroupAboutScreen,
  },
  EditClubGroup: {
    path: 'club/groups/:id/edit',
    title: 'Edit group',
    access,
    screen: EditGroupScreen,
  },
} satisfies ScreenTable;
