/** Creating an event and changing its settings. */
import { Refusal } from '@core/api/errors';
import type { TournamentForm } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { dayIn, daysAfter, type Day } from '@core/time';
import { FIXED_BY_DRAW, FIXED_BY_ENTRIES, isUnplayed } from '@core/tournament';
import { instantOfMinute } from '@core/tournament/order';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { isEqual, omit } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { readContact } from '../accounts/readContact';
import type { KindAbout } from '../notices/kinds';
import { requireVersion } from '../repeats/versions';
import { lockOwn } from './access';
import { announce, announceToEvent, followersIn, saveEvent } from './announce';
import { loadCategories } from './categories/read';
import { requireFitsBeside } from './categories/rules';
import { moveWithFirstDay } from './draws/postpone';
import { withRoundDays } from './draws/schedule';
import { feeFor } from './leagueFee';
import { bookedFixtures } from './order/bookings';
import { readOrder } from './order/storedOrder';
import { requireNotPast } from './phases';
import type { StoredEvent } from './stored';
import { tournaments } from './tables';

const NEW_EVENTS: Allowance = {
  name: 'tournaments',
  uses: 30,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve started many events today. Try again tomorrow.'),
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
): boolean => fields.some((field) => !isEqual(event[field], form[field]));

function requireChangeable(event: StoredEvent, others: StoredEvent[], form: TournamentForm): void {
  requireFitsBeside(others, { ...form, categoryName: form.categoryName ?? event.categoryName });
  const isSportFixed = others.some(({ entries }) => entries.length > 0);
  if (
    (event.entries.length > 0 && differsIn(FIXED_BY_ENTRIES, event, form)) ||
    (isSportFixed && form.sport !== event.sport)
  ) {
    throw new Refusal(
      'conflict',
      t('The sport, and who it is for, can’t change once it has entrants.'),
    );
  }
  if (event.plan && differsIn(FIXED_BY_DRAW, event, form)) {
    throw new Refusal('conflict', t('The format can’t change once the draw is made.'));
  }
  if (form.places < event.entrantCount) {
    throw new Refusal(
      'invalid',
      t('{count, plural, one {# place is taken already.} other {# places are taken already.}}', {
        count: event.entrantCount,
      }),
      'places',
    );
  }
}

/** The dates of a drawn category, which always hold all of its rounds. */
async function datesWithDraw(
  ctx: Context,
  event: StoredEvent,
  { startDay, endDay }: TournamentForm,
): Promise<ReturnType<typeof withRoundDays>> {
  const isMoved = startDay !== event.startDay;
  if (!isMoved && endDay !== event.endDay && event.roundDays.some((day) => day > endDay)) {
    throw new Refusal(
      'invalid',
      t('A round comes after this day. Move that round first.'),
      'endDay',
    );
  }
  const roundDays = isMoved ? await moveWithFirstDay(ctx, event, startDay) : event.roundDays;
  if (isMoved && roundDays.some((day, round) => day < startDay && day === event.roundDays[round])) {
    const reason = t(
      'A round was played before this day. Move the next round, and the later ones with it.',
    );
    throw new Refusal('invalid', reason, 'startDay');
  }
  return { ...withRoundDays({ ...event, startDay, endDay }, roundDays), startDay };
}

/** The last day on which an order of play has a match left, once it has moved with the first day. */
function lastPlannedDay(ctx: Context, categories: StoredEvent[], startDay: Day): Day {
  const [event] = categories;
  if (!event.orderOfPlay) return startDay;
  const order = readOrder(event.orderOfPlay, event.startDay);
  const counts = bookedFixtures(categories, order, ctx.now).flatMap(({ booked, outcome }) => {
    if (!booked || !isUnplayed(outcome)) return [];
    const day = dayIn(event.timeZone, instantOfMinute(booked.start));
    return differenceInCalendarDays(parseISO(day), parseISO(event.startDay));
  });
  return daysAfter(startDay, Math.max(0, ...counts));
}

/** Moves every drawn category with the event, whose last day becomes the latest that any needs. */
async function saveDates(
  ctx: Context,
  categories: StoredEvent[],
  form: TournamentForm,
): Promise<void> {
  const lastPlanned = lastPlannedDay(ctx, categories, form.startDay);
  const isShortened =
    form.startDay === categories[0].startDay && form.endDay < categories[0].endDay;
  if (isShortened && lastPlanned > form.endDay) {
    const reason = t('The order of play has matches after this day. Plan it again first.');
    throw new Refusal('invalid', reason, 'endDay');
  }
  let endDay = lastPlanned > form.endDay ? lastPlanned : form.endDay;
  for (const category of categories.filter(({ plan }) => plan)) {
    const dates = await datesWithDraw(ctx, category, form);
    await saveEvent(ctx, category, { roundDays: dates.roundDays });
    if (dates.endDay > endDay) endDay = dates.endDay;
  }
  await saveEvent(ctx, categories[0], { startDay: form.startDay, endDay });
}

/** What the entrants of all categories are told of, by the settings that it rests on. */
const NEWS = [
  ['eventMoved', ['startDay', 'endDay', 'startTime', 'endTime', 'venue']],
  ['eventFeeChanged', ['fee', 'isPartner']],
] satisfies [kind: KindAbout<'event'>, fields: (keyof TournamentForm)[]][];

export async function updateTournament(
  ctx: Context,
  viewer: Viewer,
  id: string,
  form: TournamentForm,
): Promise<void> {
  const event = await lockOwn(ctx, viewer, id);
  requireVersion(form.version, event.version);
  const categories = await loadCategories(ctx, event);
  requireChangeable(
    event,
    categories.filter((other) => other.id !== event.id),
    form,
  );
  if (event.status === 'open' && form.endDay !== event.endDay) {
    requireNotPast(ctx, { ...event, endDay: form.endDay });
  }
  await requirePickableCourt(ctx, form.courtId, event.courtId);
  const keepsFee = form.format === event.format || event.leagueFeePaidAt !== null;
  const settings = toColumns(form, event.country);
  await saveDates(ctx, categories, form);
  await saveEvent(ctx, event, {
    ...omit(settings, ['startDay', 'endDay']),
    leagueFee: keepsFee ? event.leagueFee : await feeFor(ctx, viewer, form),
  });
  for (const [kind] of NEWS.filter(([, fields]) => differsIn(fields, event, settings))) {
    await announceToEvent(ctx, categories, { kind, causedBy: viewer.id });
  }
  if (differsIn(['format', 'setFormat'], event, settings)) {
    await announce(ctx, event, { to: followersIn(event), kind: 'eventFormatChanged', by: viewer });
  }
}
