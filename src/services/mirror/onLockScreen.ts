import { t, translatedTable } from '@core/language';
import { durationMs, LONGEST_BREAK_MS } from '@core/mirror/session';
import { countByType } from '@core/mirror/strokes';
import type { Trouble } from '@core/mirror/trouble';
import { useMirror, type RunningSession } from '@/stores/mirror';
import { dotted } from '../format';
import { openLockScreen, type LockScreenCard } from '../lockScreen';
import { formatCounts, formatDuration } from './formatSession';
import { TROUBLE_WARNINGS } from './troubleTexts';

export type Phase = Exclude<LockScreenCard['phase'], 'removed'>;

const STATUS = translatedTable((): Record<Phase, string> => ({
  live: t('Court mirror'),
  paused: t('Paused while the camera is off'),
  ended: t('Session over'),
}));

/** Keeps the lock screen and watch in step with a session. Returns the way to say that it struggles, paused or ended. */
export function showOnLockScreen(
  started: RunningSession,
): (phase: Phase, trouble?: Trouble | null) => void {
  const show = openLockScreen({
    kind: 'court-mirror',
    name: t('Court mirror'),
    freshMs: { live: 2 * 60_000, paused: LONGEST_BREAK_MS },
    staleStatus: t('Session stopped'),
    refusal: t('This session can’t show on your lock screen. It is still being counted.'),
  });
  let session = started;
  let phase: Phase = 'live';
  let warning: string | undefined;
  let sequence = 0;

  function update(): void {
    const count = session.strokes.length;
    void show?.({
      sequence: sequence++,
      phase,
      status: warning ?? STATUS[phase],
      headline: t('{count, plural, one {# stroke} other {# strokes}}', { count }),
      figure: String(count),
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

  return (next, trouble) => {
    phase = next;
    warning = phase === 'live' && trouble ? TROUBLE_WARNINGS[trouble].title : undefined;
    if (phase === 'ended') stopFollowing();
    update();
  };
}
