export function useAgeCheck(): void {}
