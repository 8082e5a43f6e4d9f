export * from './draw';
export * from './rules';
