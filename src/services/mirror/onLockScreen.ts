import { durationMs } from '@core/mirror/session';
import { countByType } from '@core/mirror/strokes';
import { useMirror, type RunningSession } from '@/stores/mirror';
import { dotted } from '../format';
import { openLockScreen, type LockScreenCard } from '../lockScreen';
import { formatCounts, formatDuration } from './formatSession';

export type Phase = LockScreenCard['phase'];

/** Keeps the lock screen and watch in step with a session. Returns the way to say that it paused or ended. */
export function showOnLockScreen(started: RunningSession): (phase: Phase) => void {
  const show = openLockScreen();
  let session = started;
  let phase: Phase = 'live';
  let sequence = 0;

  function update(): void {
    void show?.({
      sequence: sequence++,
      phase,
      strokeCount: session.strokes.length,
      detail: dotted(
        ...formatCounts(countByType(session.strokes)),
        formatDuration(durationMs(session)),
      ),
    });
  }

  const stopFollowing = useMirror.subscribe(({ running }) => {
    if (running?.id !== started.id) return;
    session = running;
    update();
  });

  return (next) => {
    phase = next;
    if (phase === 'ended') stopFollowing();
    update();
  };
}
