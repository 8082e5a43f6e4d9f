import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id } from './fields';

/** What a youth can ask their guardian to take up for them. */
export const guardianErrand = z.object({ subject: z.enum(['court', 'tournament']), subjectId: id });
export type GuardianErrand = z.infer<typeof guardianErrand>;

export const youthApi = {
  askGuardian: endpoint({
    method: 'POST',
    path: '/api/me/guardian/requests',
    summary: 'Ask my guardian to contact a court or enter me in an event',
    access: 'active',
    body: guardianErrand,
    reply: done,
  }),
};
