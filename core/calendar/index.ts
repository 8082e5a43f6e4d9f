export * from './calendarFile';
export * from './plan';
