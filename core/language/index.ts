export * from './currentLocale';
export * from './languages';
export * from './lists';
export * from './translate';
