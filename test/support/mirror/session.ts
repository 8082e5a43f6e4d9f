import type { MirrorSession } from '@core/api/mirror';

export const SESSION: MirrorSession = {
  startedAt: '2026-05-04T17:00:00.000Z',
  endedAt: '2026-05-04T17:30:00.000Z',
  strokes: [
    { t: 4000, type: 'serve' },
    { t: 7000, type: 'forehand' },
    { t: 10_000, type: 'forehand' },
  ],
  hadMicrophone: true,
  micGaps: 1,
  troubleMs: { slow: 240_000 },
};
