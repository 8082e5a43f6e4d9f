export { default as EditProfile } from './EditProfileScreen';
export { default as Settings } from './SettingsScreen';
