export * from './draft';
export * from './formats';
export * from './judgeScore';
export * from './keypad';
export * from './readScore';
export * from './score';
