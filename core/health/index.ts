export * from './addMatches';
export * from './countStepsOnce';
export * from './keepReadings';
export * from './spans';
export * from './summarise';
export * from './workoutsOfMatches';
