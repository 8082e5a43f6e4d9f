/** What a manager does: list a court, and change it. */
import type { City } from '@core/api/cities';
import type { CourtForm } from '@core/api/courtShapes';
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
import { foldForSearch } from '@core/text';
import { dayIn, daysAfter } from '@core/time';
import { eq } from 'drizzle-orm';
import { intersection, round } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import type { Context } from '../context';
import { requireVersion } from '../repeats/versions';
import { loadCourt } from './detail';
import { arrangePhotos } from './gallery';
import { lockCourt } from './lookup';
import { readContact } from '../accounts/readContact';
import { courtsManagedBy } from './search';
import { courts } from './tables';

const NEW_COURTS: Allowance = {
  name: 'courts',
  uses: 20,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the courts we take in a day. Try again tomorrow.'),
};

function checkAgainstCity({ pin, offer }: CourtForm, city: City, now: Date): void {
  if (!isNearCity(pin, city)) {
    const reason = t('This pin is far from {city}. Move it, or choose a nearer city.', {
      city: city.name,
    });
    throw new Refusal('invalid', reason, 'pin');
  }
  const today = dayIn(city.timeZone, now);
  if (offer && (offer.lastDay < today || offer.lastDay > daysAfter(today, LONGEST_OFFER_DAYS))) {
    throw new Refusal('invalid', t('Choose a last day within the coming year.'), 'offer.lastDay');
  }
}

type Listing = Omit<typeof courts.$inferInsert, 'managerId' | 'createdAt'>;

async function readListing(ctx: Context, form: CourtForm): Promise<Listing> {
  const city = await requireCity(ctx, form.cityId);
  checkAgainstCity(form, city, ctx.now);
  const { pin, photoIds, isPublished, ...columns } = form;
  return {
    ...columns,
    lat: round(pin.lat, PIN_DECIMALS),
    lng: round(pin.lng, PIN_DECIMALS),
    status: isPublished ? 'published' : 'hidden',
    searchWords: ` ${foldForSearch(`${form.name} ${form.address}`)}`,
    sports: intersection(SPORTS, form.sports),
    surfaces: intersection(SURFACES, form.surfaces),
    contact: readContact(form.contact, city.country),
  };
}

export async function createCourt(ctx: Context, manager: Viewer, form: CourtForm): Promise<string> {
  // Spending locks the manager's count, so two saves at once see each other below.
  await spendAllowance(ctx, NEW_COURTS, manager.id);
  const managed = await courtsManagedBy(ctx, manager.id);
  if (managed.length >= MOST_COURTS_MANAGED)
    throw new Refusal(
      'too_many',
      t('One account manages at most {most} courts.', { most: MOST_COURTS_MANAGED }),
    );
  if (managed.some((court) => court.name === form.name && isLikelyDuplicate(court, form)))
    throw new Refusal(
      'conflict',
      t('You’ve listed this court already. It’s in My courts.'),
      'name',
    );

  const [{ id }] = await ctx.db
    .insert(courts)
    .values({ ...(await readListing(ctx, form)), managerId: manager.id, createdAt: ctx.now })
    .returning({ id: courts.id });
  await arrangePhotos(ctx, manager, id, form.photoIds);
  return id;
}

export async function updateCourt(
  ctx: Context,
  manager: Viewer,
  courtId: string,
  form: CourtForm,
): Promise<void> {
  const court = await lockCourt(ctx, manager, courtId);
  const reason = whyUneditable({ ...court, isMine: court.managerId === manager.id });
  if (reason) throw new Refusal('forbidden', reason);
  requireVersion(form.version, (await loadCourt(ctx, manager, courtId)).version);
  await ctx.db
    .update(courts)
    .set(await readListing(ctx, form))
    .where(eq(courts.id, courtId));
  await arrangePhotos(ctx, manager, courtId, form.photoIds);
}
