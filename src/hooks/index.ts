// All of these are in the web app's first load, so `useServerForm` isn't among them.
export * from './useAccount';
export * from './useAction';
export * from './useDebounced';
export * from './useIsShort';
export * from './useLeaveGuard';
export * from './useServerData';
