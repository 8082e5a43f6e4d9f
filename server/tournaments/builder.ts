/** Creating an event and changing its settings. */
import { Refusal } from '@core/api/errors';
import type { TournamentForm } from '@core/api/tournamentShapes';
import type { Money } from '@core/money';
import { FIXED_BY_DRAW, FIXED_BY_ENTRIES } from '@core/tournament';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { readContact } from '../accounts/readContact';
import { lockOwn } from './access';
import { announce, followersOf, saveEvent } from './announce';
import { quoteLeagueFee } from './leagueFee';
import type { StoredEvent } from './stored';
import { tournaments } from './tables';

const NEW_EVENTS: Allowance = {
  name: 'tournaments',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: 'You’ve started many events today. Try again tomorrow.',
};

function toColumns(form: TournamentForm, country: string): TournamentForm {
  // The Club is for adults.
  const isForAdults = form.ageBand === 'adult';
  const fee = form.fee?.amount ? form.fee : null;
  return {
    ...form,
    fee,
    contact: readContact(form.contact, country),
    isPartner: isForAdults && fee !== null && form.isPartner,
    hasEarlyAccess: isForAdults && form.hasEarlyAccess,
  };
}

async function feeFor(ctx: Context, viewer: Viewer, form: TournamentForm): Promise<Money | null> {
  return form.format === 'league' ? ((await quoteLeagueFee(ctx, viewer))?.mine ?? null) : null;
}

export async function createTournament(
  ctx: Context,
  viewer: Viewer,
  form: TournamentForm,
): Promise<{ id: string }> {
  await spendAllowance(ctx, NEW_EVENTS, viewer.id);
  await requirePickableCourt(ctx, form.courtId);
  const [created] = await ctx.db
    .insert(tournaments)
    .values({
      ...toColumns(form, viewer.city.country),
      organiserId: viewer.id,
      cityId: viewer.city.id,
      status: 'draft',
      leagueFee: await feeFor(ctx, viewer, form),
      createdAt: ctx.now,
    })
    .returning({ id: tournaments.id });
  return created;
}

const differsIn = (
  fields: readonly (keyof TournamentForm)[],
  event: StoredEvent,
  form: TournamentForm,
): boolean => fields.some((field) => event[field] !== form[field]);

function requireChangeable(event: StoredEvent, form: TournamentForm): void {
  if (event.entries.length > 0 && differsIn(FIXED_BY_ENTRIES, event, form)) {
    throw new Refusal(
      'conflict',
      'The sport, and who it is for, can’t change once it has entrants.',
    );
  }
  if (event.plan && differsIn(FIXED_BY_DRAW, event, form)) {
    throw new Refusal('conflict', 'The format can’t change once the draw is made.');
  }
  if (form.places < event.entrantCount) {
    throw new Refusal('invalid', `${event.entrantCount} places are taken already.`, 'places');
  }
}

export async function updateTournament(
  ctx: Context,
  viewer: Viewer,
  id: string,
  form: TournamentForm,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireChangeable(event, form);
  await requirePickableCourt(ctx, form.courtId, event.courtId);
  const keepsFee = form.format === event.format || event.leagueFeePaidAt !== null;
  await saveEvent(ctx, event, {
    ...toColumns(form, event.country),
    leagueFee: keepsFee ? event.leagueFee : await feeFor(ctx, viewer, form),
  });
  if (differsIn(['startDay', 'startTime', 'venue'], event, form)) {
    const wording = '{event} has a new date, time or venue.';
    await announce(ctx, event, { to: followersOf(event.entries), wording, by: viewer });
  }
}
