import { z } from 'zod';
import { tError } from '../language';
import {
  durationMs,
  LONGEST_SESSION_HOURS,
  LONGEST_SESSION_MS,
  MOST_STROKES,
} from '../mirror/session';
import { STROKE_TYPES } from '../mirror/strokes';
import { TROUBLES } from '../mirror/trouble';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, pageOf, pageQuery } from './fields';

const strokeType = z.enum(STROKE_TYPES);

const mirrorSession = z.object({
  startedAt: instant,
  endedAt: instant,
  strokes: z
    .array(z.object({ t: z.int().min(0), type: strokeType }))
    .max(MOST_STROKES, tError('A session holds at most {count} strokes.', { count: MOST_STROKES })),
  hadMicrophone: z.boolean(),
  micGaps: z.int32().min(0),
  /** How long frames were too few, and how long the player was out of sight. */
  troubleMs: z.partialRecord(z.enum(TROUBLES), z.int().min(0).max(LONGEST_SESSION_MS)).optional(),
});
export type MirrorSession = z.infer<typeof mirrorSession>;

const sessionUpload = mirrorSession
  .refine((session) => durationMs(session) >= 0, tError('A session must end after it starts.'))
  .refine(
    (session) => durationMs(session) <= LONGEST_SESSION_MS,
    tError('A session lasts at most {hours} hours.', { hours: LONGEST_SESSION_HOURS }),
  )
  .refine(
    (session) =>
      session.strokes.reduce((last, { t }) => Math.max(last, t), 0) <= durationMs(session),
    tError('Every stroke must fall within its session.'),
  );

const sessionListItem = z.object({
  id,
  startedAt: instant,
  endedAt: instant,
  counts: z.record(strokeType, z.int()),
});
export type MirrorSessionListItem = z.infer<typeof sessionListItem>;

export const mirrorApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/mirror/sessions',
    summary: 'My court mirror sessions, newest first',
    access: 'player',
    topics: ['mirror'],
    query: pageQuery,
    reply: pageOf(sessionListItem),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/mirror/sessions/:id',
    summary: 'One of my sessions, with every stroke',
    access: 'player',
    topics: ['mirror'],
    params: idParams,
    reply: mirrorSession,
  }),
  save: endpoint({
    method: 'PUT',
    path: '/api/mirror/sessions/:id',
    summary: 'Save a session; of two with one id, the one that ends later stays',
    access: 'player',
    topics: ['mirror'],
    params: idParams,
    body: sessionUpload,
    reply: done,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/mirror/sessions/:id',
    summary: 'Delete one of my sessions',
    access: 'player',
    topics: ['mirror'],
    params: idParams,
    reply: done,
  }),
};
