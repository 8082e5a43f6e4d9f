import { z } from 'zod';
import { POOLS } from '../age';
import { tError } from '../language';
import { STANDINGS } from './access';
import { appeal } from './appeals';
import { endpoint } from './endpoint';
import {
  done,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  requiredText,
  seenVersion,
} from './fields';
import { REPORT_SUBJECTS, reportForm } from './reports';

/** An account as an operator's lists name it. A deleted one goes by a pseudonym. */
export const accountSummary = z.object({
  id,
  name: z.string(),
  pool: z.enum(POOLS),
  standing: z.enum(STANDINGS),
});
export type AccountSummary = z.infer<typeof accountSummary>;

export const reportSummary = z.object({
  id,
  subject: z.enum(REPORT_SUBJECTS),
  reason: reportForm.shape.reason,
  excerpt: z.string(),
  concernsYouth: z.boolean(),
  accused: accountSummary.nullable(),
  createdAt: instant,
  isOpen: z.boolean(),
});
export type ReportSummary = z.infer<typeof reportSummary>;

/** One line of what surrounds the reported thing, such as a message before it. */
const contextLine = z.object({ label: z.string(), text: z.string(), isReported: z.boolean() });
export type ContextLine = z.infer<typeof contextLine>;

const reportCase = reportSummary.extend({
  subjectId: id,
  /** Null for one that the server raised itself. */
  reporter: accountSummary.nullable(),
  details: z.string(),
  /** As they were when it was sent. They are deleted when it closes. */
  photoIds: z.array(id),
  context: z.array(contextLine),
  /** Against the same account, open or closed. */
  otherReports: z.int(),
});
export type ReportCase = z.infer<typeof reportCase>;

export const loggedAction = z.object({
  id: z.int(),
  text: z.string(),
  note: z.string(),
  /** Null for a server command. */
  operatorName: z.string().nullable(),
  createdAt: instant,
});
export type LoggedAction = z.infer<typeof loggedAction>;

export const reasonForm = z.object({ note: requiredText(1000, tError('Give a reason.')) });

export const operatorRead = { method: 'GET', access: 'operator' } as const;
export const operatorWrite = {
  method: 'POST',
  access: 'operator',
  params: idParams,
  body: reasonForm,
  reply: done,
} as const;

export const moderationApi = {
  workload: endpoint({
    ...operatorRead,
    path: '/api/operator/workload',
    summary: 'How much waits for an operator',
    topics: ['moderation'],
    reply: z.object({
      reports: z.int(),
      youthReports: z.int(),
      appeals: z.int(),
      courtClaims: z.int(),
    }),
  }),
  queue: endpoint({
    ...operatorRead,
    path: '/api/operator/reports',
    summary: 'Open reports: those that concern a youth first, then the oldest',
    topics: ['moderation'],
    query: pageQuery,
    reply: pageOf(reportSummary),
  }),
  report: endpoint({
    ...operatorRead,
    path: '/api/operator/reports/:id',
    summary: 'A report; while it is open, with its context',
    topics: ['moderation'],
    params: idParams,
    reply: reportCase,
  }),
  reportedPhoto: endpoint({
    ...operatorRead,
    path: '/api/operator/reports/:id/photos/:photoId',
    summary: 'A photo in an open report',
    topics: ['moderation'],
    params: idParams.extend({ photoId: id }),
    produces: 'image/webp',
  }),
  removeContent: endpoint({
    ...operatorWrite,
    path: '/api/operator/reports/:id/removal',
    summary: 'Remove what was reported, or void it if it is a match, and close its reports',
    topics: ['everything'],
  }),
  closeReport: endpoint({
    ...operatorWrite,
    path: '/api/operator/reports/:id/closure',
    summary: 'Close a report and leave the content as it is',
    topics: ['everything'],
  }),
  appeals: endpoint({
    ...operatorRead,
    path: '/api/operator/appeals',
    summary: 'Unanswered appeals and requests, oldest first',
    topics: ['moderation'],
    query: pageQuery,
    reply: pageOf(appeal.extend({ sender: accountSummary })),
  }),
  answerAppeal: endpoint({
    ...operatorWrite,
    path: '/api/operator/appeals/:id/answer',
    summary: 'Answer an appeal; its sender reads the note',
    topics: ['everything'],
    body: reasonForm.extend({ version: seenVersion }),
  }),
  log: endpoint({
    ...operatorRead,
    path: '/api/operator/actions',
    summary: 'Everything that operators did, newest first',
    topics: ['moderation', 'club'],
    query: pageQuery,
    reply: pageOf(loggedAction),
  }),
};
