export function useClubSync(): void {}
