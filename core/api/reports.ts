import { z } from 'zod';
import { tError } from '../language';
import { text } from './fields';

export const REPORT_REASON_NAMES = {
  abuse: 'Abuse or harassment',
  safety: 'A child may be at risk',
  spam: 'Spam or a scam',
  untrue: 'False or misleading',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASON_NAMES;

export const REPORT_SUBJECTS = [
  'player',
  'message',
  'court',
  'review',
  'reply',
  'match',
  'tournament',
  'group',
] as const;
export type ReportSubject = (typeof REPORT_SUBJECTS)[number];

/** The body of every area's report route. */
export const reportForm = z.object({
  reason: z.enum(Object.keys(REPORT_REASON_NAMES) as ReportReason[], tError('Choose a reason.')),
  details: text(1000).default(''),
});
export type ReportForm = z.output<typeof reportForm>;
