/** Listing a court and changing it: as its manager, or as a player who knows a public one. */
import type { CourtForm, PublicCourtForm } from '@core/api/courtShapes';
import { Refusal } from '@core/api/errors';
import {
  isLikelyDuplicate,
  isNearCity,
  LONGEST_OFFER_DAYS,
  MOST_COURTS_MANAGED,
  PIN_DECIMALS,
  SURFACES,
  whyUneditable,
} from '@core/courts';
import { t } from '@core/language';
import { SPORTS } from '@core/profile';
import { dayIn, daysAfter } from '@core/time';
import { eq } from 'drizzle-orm';
import { intersection, pick, round } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import { placeIn, requireTown } from '../cities/lookup';
import type { Context } from '../context';
import { requireVersion } from '../repeats/versions';
import { loadCourt } from './detail';
import { arrangePhotos } from './gallery';
import { lockCourt } from './lookup';
import { readContact } from '../accounts/readContact';
import { courtsEditedBy } from './search';
import { courts } from './tables';
import { searchWordsOf, UNMANAGED } from './unmanaged';

const NEW_COURTS: Allowance = {
  name: 'courts',
  uses: 20,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the courts we take in a day. Try again tomorrow.'),
};

type Listing = Omit<typeof courts.$inferInsert, 'createdAt'>;

async function readPublicListing(ctx: Context, form: PublicCourtForm): Promise<Listing> {
  const { name, pin, isCovered, isLit } = form;
  const town = await requireTown(ctx, form.cityId);
  if (!isNearCity(pin, town)) {
    const reason = t('This pin is far from {city}. Move it, or choose a nearer city.', {
      city: town.name,
    });
    throw new Refusal('invalid', reason, 'pin');
  }
  const address = form.address || town.name;
  return {
    ...UNMANAGED,
    ...placeIn(town),
    name,
    address,
    isCovered,
    isLit,
    lat: round(pin.lat, PIN_DECIMALS),
    lng: round(pin.lng, PIN_DECIMALS),
    searchWords: searchWordsOf({ name, address }),
    sports: intersection(SPORTS, form.sports),
    surfaces: intersection(SURFACES, form.surfaces),
  };
}

async function readManagedListing(ctx: Context, form: CourtForm): Promise<Listing> {
  const listing = await readPublicListing(ctx, form);
  const { timeZone, country } = await requireTown(ctx, form.cityId);
  const { offer } = form;
  const today = dayIn(timeZone, ctx.now);
  if (offer && (offer.lastDay < today || offer.lastDay > daysAfter(today, LONGEST_OFFER_DAYS))) {
    throw new Refusal('invalid', t('Choose a last day within the coming year.'), 'offer.lastDay');
  }
  return {
    ...listing,
    ...pick(form, ['about', 'bookingUrl', 'hours', 'price', 'offer', 'isPartner']),
    status: form.isPublished ? 'published' : 'hidden',
    contact: readContact(form.contact, country),
  };
}

async function allowNewCourt(ctx: Context, viewer: Viewer, form: PublicCourtForm): Promise<void> {
  // Spending locks the user's count, so two saves at once see each other below.
  await spendAllowance(ctx, NEW_COURTS, viewer.id);
  const own = await courtsEditedBy(ctx, viewer.id);
  if (own.length >= MOST_COURTS_MANAGED)
    throw new Refusal(
      'too_many',
      t('One account manages at most {most} courts.', { most: MOST_COURTS_MANAGED }),
    );
  if (own.some((court) => court.name === form.name && isLikelyDuplicate(court, form)))
    throw new Refusal(
      'conflict',
      t('You’ve listed this court already. It’s in My courts.'),
      'name',
    );
}

async function insertCourt({ db, now }: Context, listing: Listing): Promise<string> {
  const [{ id }] = await db
    .insert(courts)
    .values({ ...listing, createdAt: now })
    .returning({ id: courts.id });
  return id;
}

export async function createCourt(ctx: Context, manager: Viewer, form: CourtForm): Promise<string> {
  await allowNewCourt(ctx, manager, form);
  const id = await insertCourt(ctx, {
    ...(await readManagedListing(ctx, form)),
    managerId: manager.id,
  });
  await arrangePhotos(ctx, manager, id, form.photoIds);
  return id;
}

export async function addPublicCourt(
  ctx: Context,
  viewer: Viewer,
  form: PublicCourtForm,
): Promise<string> {
  await allowNewCourt(ctx, viewer, form);
  return insertCourt(ctx, { ...(await readPublicListing(ctx, form)), addedById: viewer.id });
}

async function lockForEdit(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
  { right, version }: { right: 'isMine' | 'isAddedByMe'; version?: number },
): Promise<void> {
  await lockCourt(ctx, viewer, courtId);
  const court = await loadCourt(ctx, viewer, courtId);
  const reason = whyUneditable(court.status, court[right]);
  if (reason) throw new Refusal('forbidden', reason);
  requireVersion(version, court.version);
}

export async function updateCourt(
  ctx: Context,
  manager: Viewer,
  courtId: string,
  form: CourtForm,
): Promise<void> {
  await lockForEdit(ctx, manager, courtId, { right: 'isMine', version: form.version });
  await ctx.db
    .update(courts)
    .set(await readManagedListing(ctx, form))
    .where(eq(courts.id, courtId));
  await arrangePhotos(ctx, manager, courtId, form.photoIds);
}

export async function correctPublicCourt(
  ctx: Context,
  viewer: Viewer,
  courtId: string,
  form: PublicCourtForm,
): Promise<void> {
  await lockForEdit(ctx, viewer, courtId, { right: 'isAddedByMe', version: form.version });
  await ctx.db
    .update(courts)
    .set(await readPublicListing(ctx, form))
    .where(eq(courts.id, courtId));
}
