import Constants from 'expo-constants';

const extra: { apiUrl?: string; bugsnagKey?: string; hasAndroidMapsKey?: boolean } =
  Constants.expoConfig?.extra ?? {};

export const buildConfig = {
  version: Constants.expoConfig?.version,
  apiUrl: extra.apiUrl ?? '',
  bugsnagKey: extra.bugsnagKey,
  hasAndroidMapsKey: extra.hasAndroidMapsKey === true,
};
