import { z } from 'zod';
import { t, tError, translatedTable } from '../language';
import { text } from './fields';

export const REPORT_REASON_NAMES = translatedTable(() => ({
  abuse: t('Abuse or harassment'),
  safety: t('A child may be at risk'),
  spam: t('Spam or a scam'),
  untrue: t('False or misleading'),
  other: t('Something else'),
}));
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
