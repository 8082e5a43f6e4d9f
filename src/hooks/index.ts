export * from './useAccount';
export * from './useAction';
export * from './useDebounced';
export * from './useLeaveGuard';
export * from './useServerData';
export * from './useServerForm';
