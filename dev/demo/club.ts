import { HEALTH_HISTORY_DAYS, summarise } from '@core/health';
import { dayIn, daysAfter, daysUpTo } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import { takePlace } from '@server/club/events/places';
import { publishEvent } from '@server/club/events/publish';
import { connectHealth, saveHealthDays } from '@server/club/health/link';
import { grantMembership } from '@server/club/membership/grants';
import { redeemProof } from '@server/club/membership/purchases';
import { publishPerk } from '@server/club/perks/brandPerks';
import { planTrip } from '@server/club/travel/trips';
import type { Context } from '@server/context';
import { listMatches } from '@server/matches/history';
import { setLeagueFee } from '@server/tournaments/leagueFee';
import { addMonths } from 'date-fns/addMonths';
import { writeLocalProof } from '../localProof';
import { addPerson, LISBON } from './addPerson';
import type { Cast } from './cast';
import { addDemoGroups } from './clubGroups';
import { madeUpSamples } from './healthSamples';

const MADRID = 3117735;
const MADRID_MEMBERS = {
  'Lucía Navarro': 3.5,
  'Javier Ortega': 4,
  'Carmen Ibáñez': 3,
  'Álvaro Soler': 3.5,
};

const PERKS = [
  {
    brand: 'Fisio Alvalade',
    offer: 'First sports massage at half price',
    details: 'Show your card at the desk.',
    code: '',
    website: '',
  },
  {
    brand: 'Casa do Saibro',
    offer: '15% off clay court shoes',
    details: 'Online only, one pair an order.',
    code: 'CLAY15',
    website: 'https://example.com/saibro',
  },
  {
    brand: 'Corda Viva',
    offer: '20% off restringing',
    details: 'Ready in 24 hours, with a new overgrip.',
    code: 'LET20',
    website: 'https://example.com/corda-viva',
  },
];

const EVENTS = [
  {
    title: 'Serve clinic',
    about: 'Ninety minutes on toss, rhythm and the second serve, with video of your own.',
    venue: 'Jamor Courts',
    cityId: LISBON,
    inDays: 3,
    time: '10:00',
    places: 8,
    taken: 6,
  },
  {
    title: 'Sunset padel mixer',
    about: 'A new partner every twenty minutes, and a drink afterwards.',
    venue: 'Riverside Club',
    cityId: LISBON,
    inDays: 9,
    time: '18:30',
    places: 16,
    taken: 4,
  },
  {
    title: 'Breakfast doubles',
    about: 'Visitors are welcome. Rackets can be borrowed.',
    venue: 'Pistas del Retiro',
    cityId: MADRID,
    inDays: 13,
    time: '09:00',
    places: 12,
    taken: 0,
  },
];

async function subscribe(ctx: Context, viewer: Viewer): Promise<Viewer> {
  const bought = addMonths(ctx.now, -4);
  const proof = writeLocalProof({
    subscriptionId: viewer.id,
    plan: 'yearly',
    statedAt: bought,
    expiresAt: addMonths(bought, 12),
  });
  await redeemProof({ ...ctx, now: bought }, viewer.id, proof);
  return { ...viewer, isMember: true };
}

async function addTravel(ctx: Context, member: Viewer, today: string): Promise<void> {
  const stay = (from: number, nights: number): { firstDay: string; lastDay: string } => ({
    firstDay: daysAfter(today, from),
    lastDay: daysAfter(today, from + nights),
  });
  await planTrip(ctx, member, { cityId: MADRID, ...stay(12, 3), note: 'Free every morning.' });
  for (const [index, [name, level]] of Object.entries(MADRID_MEMBERS).entries()) {
    const local = await addPerson(ctx, {
      name,
      level,
      cityId: MADRID,
      sports: ['tennis', 'padel'],
      style: 'all-court',
      pace: 'medium',
    });
    await subscribe(ctx, local);
    if (index < 2)
      await planTrip(ctx, local, {
        cityId: LISBON,
        ...stay(2 + 18 * index, 4),
        note: index === 0 ? 'In town for work, racket packed. Evenings suit me.' : '',
      });
  }
}

async function addHealth(ctx: Context, member: Viewer, today: string): Promise<void> {
  const { timeZone } = member.city;
  const played = (await listMatches(ctx, member)).items.map(({ playedOn }) => playedOn);
  const days = daysUpTo(daysAfter(today, -1), HEALTH_HISTORY_DAYS);
  const samples = madeUpSamples(days, (day) => played.includes(day), timeZone);
  const { consentId } = await connectHealth(ctx, member.id, 'Apple Health');
  await saveHealthDays(ctx, member, consentId, summarise(samples, days, timeZone));
}

export async function addDemoClub(ctx: Context, cast: Cast): Promise<void> {
  const today = dayIn(cast.member.city.timeZone, ctx.now);
  const member = await subscribe(ctx, cast.member);
  const others: Viewer[] = [];
  for (const adult of cast.adults.filter((_, index) => index % 7 === 4))
    others.push(await subscribe(ctx, adult));
  await grantMembership(ctx, cast.adults.at(-1)!.email!, 3);
  await grantMembership(ctx, others[0].email!, 1);

  for (const [index, perk] of PERKS.entries())
    await publishPerk(ctx, { ...perk, lastDay: index === 1 ? daysAfter(today, 45) : '' }, today);
  for (const { inDays, taken, ...event } of EVENTS) {
    const eventId = await publishEvent(ctx, { ...event, day: daysAfter(today, inDays) });
    for (const guest of others.slice(0, taken)) await takePlace(ctx, guest.id, eventId);
  }
  await setLeagueFee(ctx, { amount: 4000, currency: 'EUR' });
  await addTravel(ctx, member, today);
  await addHealth(ctx, member, today);
  await addDemoGroups(ctx, [member, ...others]);
}
