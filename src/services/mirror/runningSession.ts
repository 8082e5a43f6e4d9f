/** The life of a session on the device, from its start to the outbox. */
import { canGoOn, durationMs, MOST_STROKES } from '@core/mirror/session';
import type { Stroke } from '@core/mirror/strokes';
import type { Trouble } from '@core/mirror/trouble';
import { max } from 'date-fns/max';
import { clamp } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { useMirror, type RunningSession } from '@/stores/mirror';
import { sessionRemovals, sessionUploads } from './uploads';

function upload(session: RunningSession): void {
  sessionUploads.add(session.id, omit(session, ['id', 'spot', 'pauseReason']));
}

/** Any change also marks the session as alive, unless its time is up. */
export function changeSession(change?: (session: RunningSession) => Partial<RunningSession>): void {
  const { running } = useMirror.getState();
  if (!running) return;
  const now = new Date();
  const endedAt = canGoOn(running, now)
    ? max([running.endedAt, now]).toISOString()
    : running.endedAt;
  const alive = { ...running, endedAt };
  useMirror.setState({ running: { ...alive, ...change?.(alive) } });
}

/** Takes a stroke timed by the device's clock. */
export function addStroke({ t, type }: Stroke): void {
  changeSession((session) => {
    const sinceStart = clamp(t - Date.parse(session.startedAt), 0, durationMs(session));
    return { strokes: [...session.strokes, { t: sinceStart, type }].slice(0, MOST_STROKES) };
  });
}

export function addTrouble(trouble: Trouble, ms: number): void {
  changeSession(({ troubleMs, ...session }) => ({
    troubleMs: {
      ...troubleMs,
      [trouble]: Math.min((troubleMs?.[trouble] ?? 0) + Math.round(ms), durationMs(session)),
    },
  }));
}

export function deleteSession(id: string): void {
  if (useMirror.getState().running?.id === id) useMirror.setState({ running: null });
  sessionRemovals.add(id, null);
}

export function finishSession(): void {
  const { running } = useMirror.getState();
  if (running) upload(running);
  useMirror.setState({ running: null });
}

export function startSession(hadMicrophone: boolean): void {
  finishSession();
  const now = new Date().toISOString();
  useMirror.setState({
    running: {
      id: randomUUID(),
      startedAt: now,
      endedAt: now,
      strokes: [],
      hadMicrophone,
      micGaps: 0,
      spot: null,
    },
  });
}

/** Saves what a crash left behind. If that was only just now, the session can also be carried on. */
export function rescueSession(): void {
  const { running } = useMirror.getState();
  if (!running) return;
  if (canGoOn(running, new Date())) upload(running);
  else finishSession();
}
