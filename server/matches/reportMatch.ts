import type { ReportForm } from '@core/api/reports';
import { confirmerIds } from '@core/matches';
import { writeScore } from '@core/scoring';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { fileReport } from '../reports/fileReport';
import { lockOwnMatch } from './answers';

export async function reportMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  form: ReportForm,
): Promise<void> {
  const match = await lockOwnMatch(ctx, viewer, matchId);
  const { playedOn, score, reporterId } = match;
  const heading = [playedOn, writeScore(score)].join(', ');
  const accusedId = reporterId === viewer.id ? confirmerIds(match)[0] : reporterId;
  await fileReport(ctx, viewer, { subject: 'match', subjectId: matchId, accusedId, heading }, form);
}
