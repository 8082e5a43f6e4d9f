export * from './metrics';
export * from './net';
export * from './themes';
export * from './type';
