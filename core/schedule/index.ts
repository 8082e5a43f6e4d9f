export * from './suggestTimes';
export * from './windows';
