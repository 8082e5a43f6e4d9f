/** A log's form, checked and turned into a match. */
import { Refusal } from '@core/api/errors';
import { MATCH_FIELDS, type MatchForm } from '@core/api/matchShapes';
import { requireMatchScore } from '@core/api/scores';
import { t } from '@core/language';
import { hasGuest, playerIdsOf, type LineUp } from '@core/matches';
import { compact, pick, uniq } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import type { Match, ReportedResult } from '../matches/tables';
import { requireReach } from '../visibility/reach';
import { cityOfMatch, hasDayBegun } from './place';

const RESULTS_SENT: Allowance = {
  name: 'results',
  uses: 100,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve sent 100 results in a day. Send the rest tomorrow.'),
};

export function lineUpOf(viewer: Viewer, { partner, opponents }: MatchForm): LineUp {
  const lineUp = { a: compact([{ userId: viewer.id }, partner]), b: opponents };
  const [, ...others] = playerIdsOf(lineUp);
  const refusal = (reason: string): Refusal => new Refusal('invalid', reason, 'opponents');
  if (others.includes(viewer.id)) throw refusal(t('You can’t be your own opponent or partner.'));
  if (uniq(others).length < others.length) throw refusal(t('A player can only be on court once.'));
  if (lineUp.a.length !== lineUp.b.length)
    throw refusal(t('Doubles needs two players on each side.'));
  return lineUp;
}

/** What is known of a match besides its form: from its plan, or from its earlier version. */
export type Origin = Partial<
  Pick<Match, 'inviteId' | 'fixtureId' | 'event' | 'cityId' | 'courtId'>
>;

export async function readResult(
  ctx: Context,
  viewer: Viewer,
  form: MatchForm,
  { inviteId = null, fixtureId = null, event = null, cityId, courtId }: Origin,
): Promise<ReportedResult> {
  const lineUp = lineUpOf(viewer, form);
  const score = requireMatchScore(form, form.format);
  // A guest's name is free text, which never gets past a block.
  await requireReach(ctx, viewer, hasGuest(lineUp) ? 'reply' : 'record', playerIdsOf(lineUp));
  await requirePickableCourt(ctx, form.courtId, courtId);
  const reported: ReportedResult = {
    ...pick(form, [...MATCH_FIELDS, 'courtId', 'format']),
    lineUp,
    score,
    pool: viewer.pool,
    cityId: await cityOfMatch(ctx, viewer, form, cityId ?? null),
    reporterId: viewer.id,
    inviteId,
    fixtureId,
    event,
    organiserId: null,
  };
  if (!(await hasDayBegun(ctx, reported))) {
    throw new Refusal('invalid', t('This date is in the future.'), 'playedOn');
  }
  await spendAllowance(ctx, RESULTS_SENT, viewer.id);
  return reported;
}
