export * from './countStepsOnce';
export * from './spans';
export * from './summarise';
export * from './workoutsOfMatches';
