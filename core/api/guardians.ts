import { z } from 'zod';
import { AGE_BANDS } from '../age';
import { t } from '../language';
import { STANDINGS } from './access';
import { email } from './accounts';
import { endpoint } from './endpoint';
import { day, done, id, idParams } from './fields';
import { passwordCheck } from './privacy';
import { courtName, derivedText, eventName, ownText } from './texts';

/** What a youth can ask their guardian to take up for them. */
const guardianRequest = z.object({
  subject: z.enum(['court', 'tournament']),
  subjectId: id,
});
export type GuardianRequest = z.infer<typeof guardianRequest>;

const ageBound = z.int().min(0).max(150).nullable();

export const youthApi = {
  nameGuardian: endpoint({
    method: 'PUT',
    path: '/api/me/guardian',
    summary: 'Send my request for approval again, to the same address or a corrected one',
    access: 'account',
    topics: ['everything'],
    body: z.object({ guardianEmail: email }),
    reply: done,
  }),
  askGuardian: endpoint({
    method: 'POST',
    path: '/api/me/guardian/requests',
    summary: 'Ask my guardian to contact a court or enter me in an event',
    access: 'active',
    topics: ['guardians'],
    body: guardianRequest,
    reply: done,
  }),
  ageCheck: endpoint({
    method: 'GET',
    path: '/api/me/age-check',
    summary: 'Whether an app store has still to be asked for my age range',
    access: 'account',
    topics: ['account'],
    reply: z.object({ isDue: z.boolean() }),
  }),
  answerAgeCheck: endpoint({
    method: 'PUT',
    path: '/api/me/age-check',
    summary: 'Hand in the store’s age range; one that contradicts my birth date blocks the account',
    access: 'account',
    topics: ['everything'],
    body: z.object({ lowerBound: ageBound, upperBound: ageBound }),
    reply: done,
  }),
};

const CONSENTS = ['pending', 'approved', 'revoked'] as const;

const child = z.object({
  id,
  /** Shortened until the request is answered, since it may have gone to a mistyped address. */
  name: ownText,
  age: z.int(),
  consent: z.enum(CONSENTS),
  standing: z.enum(STANDINGS),
  nextBand: z.object({ band: z.enum(AGE_BANDS), day }).nullable(),
});
export type Child = z.infer<typeof child>;

const requestSubject = z.object({
  court: z.object({ id, name: courtName }).nullable(),
  event: z.object({ id, name: eventName }).nullable(),
});

export function nameOfSubject({ court, event }: z.infer<typeof requestSubject>): string {
  return (court ?? event)?.name ?? t('An event that was deleted');
}

const childRequest = guardianRequest.extend({
  ...requestSubject.shape,
  id,
  childName: ownText,
  subjectName: derivedText(nameOfSubject),
});
export type ChildRequest = z.infer<typeof childRequest>;

const childAction = { method: 'POST', access: 'adult', params: idParams, reply: done } as const;

export const guardianApi = {
  dashboard: endpoint({
    method: 'GET',
    path: '/api/guardian',
    summary: 'My children, those who named me, and what they have asked me to do',
    access: 'adult',
    topics: ['guardians'],
    reply: z.object({ children: z.array(child), requests: z.array(childRequest) }),
  }),
  child: endpoint({
    method: 'GET',
    path: '/api/guardian/children/:id',
    summary: 'One of my children',
    access: 'adult',
    topics: ['guardians'],
    params: idParams,
    reply: child,
  }),
  approve: endpoint({
    ...childAction,
    path: '/api/guardian/children/:id/approval',
    summary: 'Approve a child’s access, or restore it',
    topics: ['everything'],
  }),
  revoke: endpoint({
    ...childAction,
    path: '/api/guardian/children/:id/revocation',
    summary: 'Refuse or revoke a child’s access, which signs them out',
    topics: ['everything'],
  }),
  disown: endpoint({
    ...childAction,
    path: '/api/guardian/children/:id/wrong-address',
    summary: 'Say that an unanswered request isn’t from my child',
    topics: ['everything'],
  }),
  deleteChild: endpoint({
    ...childAction,
    path: '/api/guardian/children/:id/deletion',
    summary: 'Delete my child’s account, for good',
    topics: ['everything'],
    body: passwordCheck,
  }),
  closeRequest: endpoint({
    ...childAction,
    method: 'DELETE',
    path: '/api/guardian/requests/:id',
    summary: 'Mark a child’s request as dealt with',
    topics: ['guardians'],
  }),
};
