/** A browser has no home-screen widget. */
export async function showOnWidget(): Promise<void> {}

export function startWidget(): void {}
