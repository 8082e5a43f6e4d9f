export { default as CityChannel } from './ChannelScreen';
export { default as ClubGroups } from './GroupsScreen';
export { NewGroupScreen as NewClubGroup } from './GroupEditorScreens';
export { default as ClubGroup } from './GroupScreen';
export { default as ClubGroupAbout } from './GroupAboutScreen';
export { EditGroupScreen as EditClubGroup } from './GroupEditorScreens';
