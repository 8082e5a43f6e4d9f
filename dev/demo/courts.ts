import { foldForSearch } from '@core/text';
import { dayOf } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { claimCourt } from '@server/courts/claims';
import { uploadCourtPhoto } from '@server/courts/gallery';
import { addPublicCourt, createCourt } from '@server/courts/manage';
import { listReviews } from '@server/courts/reviews/list';
import { rateCourt } from '@server/courts/reviews/rate';
import { replyToReview } from '@server/courts/reviews/reply';
import { encodePhoto } from '@server/photos/encode';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { LISBON } from './addPerson';
import type { Cast } from './cast';
import { drawCourt } from './venues/drawCourt';
import { VENUES, type Venue } from './venues/venues';

const REMARKS: Record<string, string[]> = {
  5: [
    'A true bounce everywhere, and the lines are swept between bookings.',
    'Friendly desk, hot showers, and easy to get a slot on a weekday.',
    '',
    'My favourite place to play in the city.',
  ],
  4: [
    'Good courts. It gets windy late in the afternoon.',
    'Well kept, but book ahead for evenings.',
    '',
  ],
  3: ['Fine for a rally. Parking is hard to find.'],
  2: ['The net sags and one corner holds water after rain.'],
};

const HOURS = [
  { weekdays: [1, 2, 3, 4, 5], opens: '07:00', closes: '23:00' },
  { weekdays: [6, 0], opens: '08:00', closes: '21:00' },
];

/** The test login manages the first two. */
const LOGIN_MANAGES = 2;

async function listVenue(
  ctx: Context,
  manager: Viewer,
  venue: Venue,
  index: number,
): Promise<string> {
  const { scenes, euros, offer, stars, ...facts } = venue;
  const photoIds = [];
  for (const [place, scene] of scenes.entries()) {
    photoIds.push(
      await uploadCourtPhoto(
        ctx,
        manager,
        await drawCourt(scene, index * 7 + place).then(encodePhoto),
      ),
    );
  }
  return createCourt(ctx, manager, {
    about: '',
    isCovered: false,
    isLit: false,
    isPartner: false,
    ...facts,
    photoIds,
    sports: scenes.map(([sport]) => sport),
    cityId: LISBON,
    contact: {
      phone: `21 000 000${index}`,
      email: `${foldForSearch(venue.name).split(' ')[0]}@letcord.test`,
    },
    hours: venue.isLit
      ? HOURS
      : [{ weekdays: [0, 1, 2, 3, 4, 5, 6], opens: '08:00', closes: '19:00' }],
    price: { amount: euros * 100, currency: 'EUR' },
    offer: offer ? { text: offer, lastDay: dayOf(addDays(ctx.now, 20 + index)) } : null,
    isPublished: true,
  });
}

/** A player added it, and its manager's claim waits for an operator. */
async function addParkCourt(ctx: Context, [player, claimant]: Viewer[]): Promise<void> {
  const courtId = await addPublicCourt(ctx, player, {
    name: 'Bela Vista Park Court',
    address: 'Parque da Bela Vista',
    sports: ['tennis'],
    surfaces: ['hard'],
    isCovered: false,
    isLit: false,
    cityId: LISBON,
    pin: { lat: 38.7489, lng: -9.1247 },
  });
  await claimCourt(ctx, claimant, courtId, 'I run the park’s sports desk. Call it on 21 000 0099.');
}

export async function addDemoCourts(ctx: Context, cast: Cast): Promise<void> {
  await addParkCourt(ctx, cast.adults.slice(11));
  const [others, reviewers] = [cast.adults.slice(3, 11), cast.adults.slice(11)];
  for (const [index, venue] of VENUES.entries()) {
    const manager = index < LOGIN_MANAGES ? cast.organiser : others[index];
    const courtId = await listVenue(ctx, manager, venue, index);
    for (const [turn, stars] of [...venue.stars].entries()) {
      const then = { ...ctx, now: subDays(ctx.now, 2 + index + turn * 6) };
      await rateCourt(then, reviewers[(index * 5 + turn) % reviewers.length], courtId, {
        stars: Number(stars),
        text: turn < 5 ? REMARKS[stars][(index + turn) % REMARKS[stars].length] : '',
      });
    }
    const [latest] = (await listReviews(ctx, manager, courtId)).items;
    if (latest?.text)
      await replyToReview(ctx, manager, latest.id, { reply: 'Thank you! See you on court soon.' });
  }
}
