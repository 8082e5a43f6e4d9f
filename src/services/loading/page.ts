/** A phone has no page: the system draws its splash screen, and the store installs and updates it. */

export function takeOverFromShell(): void {}

export function installApp(): void {}

export async function isOutdated(): Promise<boolean> {
  return false;
}

export function openNewRelease(): void {}
