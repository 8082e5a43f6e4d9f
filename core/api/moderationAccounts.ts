import { z } from 'zod';
import { address } from './accounts';
import { appeal } from './appeals';
import { endpoint } from './endpoint';
import { day, editVersion, id, idParams, pageOf, pageQuery, seenVersion, text } from './fields';
import { youthApi } from './guardians';
import { matchSummary } from './matchShapes';
import {
  loggedAction,
  operatorRead,
  operatorWrite,
  accountSummary,
  reasonForm,
  reportSummary,
} from './moderation';

const accountCase = accountSummary.extend({
  address: z.string(),
  birthDate: day,
  /** Of the birth date. */
  version: editVersion,
  cityName: z.string(),
  hasPhoto: z.boolean(),
  isOperator: z.boolean(),
  isSuspended: z.boolean(),
  /** What the store said, for as long as that blocks the account. */
  disputedAge: youthApi.answerAgeCheck.body.nullable(),
  guardian: accountSummary.nullable(),
  childCount: z.int(),
  appeal: appeal.nullable(),
  /** The newest page of each. */
  reports: z.array(reportSummary),
  actions: z.array(loggedAction),
});
export type AccountCase = z.infer<typeof accountCase>;

const courtOnFile = z.object({
  id,
  name: z.string(),
  cityName: z.string(),
  managerName: z.string().nullable(),
});
export type CourtOnFile = z.infer<typeof courtOnFile>;

const accountAndSubject = idParams.extend({ subjectId: id });

export const accountModerationApi = {
  find: endpoint({
    method: 'POST',
    path: '/api/operator/account-lookups',
    summary: 'The account at exactly this address',
    access: 'operator',
    topics: [],
    changesNothing: true,
    body: z.object({ address }),
    reply: z.object({ id }),
  }),
  account: endpoint({
    ...operatorRead,
    path: '/api/operator/accounts/:id',
    summary: 'An adult’s account, or that of a youth who is in a report, is blocked or wrote to us',
    topics: ['moderation'],
    params: idParams,
    reply: accountCase,
  }),
  photo: endpoint({
    ...operatorRead,
    path: '/api/operator/accounts/:id/photo',
    summary: 'That account’s profile photo',
    topics: ['moderation'],
    params: idParams,
    produces: 'image/webp',
  }),
  suspend: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/suspension',
    summary: 'Suspend an account; its owner reads the note',
    topics: ['everything'],
  }),
  restore: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/restoration',
    summary: 'Lift a suspension',
    topics: ['everything'],
  }),
  correctBirthDate: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/birth-date',
    summary: 'Correct or confirm a birth date, which lifts the block of a store’s age check',
    topics: ['everything'],
    body: reasonForm.extend({ birthDate: day, version: seenVersion }),
  }),
  matches: endpoint({
    ...operatorRead,
    path: '/api/operator/accounts/:id/matches',
    summary: 'That account’s matches, the other players by first name',
    topics: ['moderation', 'matches'],
    params: idParams,
    query: pageQuery,
    reply: pageOf(matchSummary),
  }),
  voidMatch: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/matches/:subjectId/voiding',
    summary: 'Void one of them, and take back its points',
    topics: ['everything'],
    params: accountAndSubject,
  }),
  courts: endpoint({
    ...operatorRead,
    path: '/api/operator/courts',
    summary: 'Courts of any city and status, by name or street',
    topics: ['moderation', 'courts'],
    query: z.object({ name: text(60).default('') }),
    reply: z.object({ items: z.array(courtOnFile) }),
  }),
  handCourt: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/courts/:subjectId',
    summary: 'Make this account a court’s manager',
    topics: ['everything'],
    params: accountAndSubject,
  }),
  erase: endpoint({
    ...operatorWrite,
    path: '/api/operator/accounts/:id/deletion',
    summary: 'Delete the account of someone under 13, or who can’t sign in to do it',
    topics: ['everything'],
  }),
};
