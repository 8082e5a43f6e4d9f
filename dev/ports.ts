export const PORTS = { api: 4000, inbox: 4001, expo: 8081 } as const;
