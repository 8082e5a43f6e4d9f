import Constants from 'expo-constants';

const extra: { apiUrl?: string; bugsnagKey?: string } = Constants.expoConfig?.extra ?? {};

export const buildConfig = {
  version: Constants.expoConfig?.version,
  apiUrl: extra.apiUrl ?? '',
  bugsnagKey: extra.bugsnagKey,
};
