import { attemptAsync } from 'es-toolkit/util/attemptAsync';

/** Only the installed app is kept upright, by its manifest. A tab refuses both calls, and turns freely. */
export function allowTurning(isAllowed: boolean): void {
  const orientation = screen.orientation as ScreenOrientation & {
    lock: (to: 'any') => Promise<void>;
  };
  void attemptAsync(async () => (isAllowed ? orientation.lock('any') : orientation.unlock()));
}
