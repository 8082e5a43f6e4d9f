/** Connections, invites and open matches around the demo's logins. */
import type { InviteForm } from '@core/api/invites';
import type { OpenMatchForm } from '@core/api/openMatches';
import { dayIn, daysAfter, instantAt } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import type { Context } from '@server/context';
import { courts, IS_PUBLISHED } from '@server/courts/tables';
import { answerInvite } from '@server/invites/answer';
import { answerRequest, requestConnection } from '@server/invites/contacts/connect';
import { joinOpenMatch, postOpenMatch } from '@server/invites/openMatches';
import { sendInvite } from '@server/invites/send';
import { subHours } from 'date-fns/subHours';
import type { Cast } from './cast';

const SINGLES = { sport: 'tennis', discipline: 'singles' } as const;
const DOUBLES = { sport: 'tennis', discipline: 'doubles' } as const;
const PADEL = { sport: 'padel', discipline: 'doubles' } as const;

/** Days from today, and the time in Lisbon. */
type When = [days: number, time: string];

const OPEN_MATCHES: [When, Omit<OpenMatchForm, 'startsAt'>][] = [
  [
    [1, '08:00'],
    { ...SINGLES, minLevel: 3, maxLevel: 4, playersWanted: 1, note: 'Two sets before work.' },
  ],
  [
    [2, '19:30'],
    { ...PADEL, minLevel: 3, maxLevel: 4, playersWanted: 1, note: 'The court is booked.' },
  ],
  [[4, '18:00'], { ...SINGLES, minLevel: 4.5, maxLevel: 5.5, playersWanted: 1 }],
  [
    [5, '10:00'],
    { ...DOUBLES, minLevel: 2.5, maxLevel: 4, playersWanted: 3, note: 'Coffee afterwards.' },
  ],
];

export async function addDemoInvites(ctx: Context, cast: Cast): Promise<void> {
  const { player, member, organiser, youth, youths } = cast;
  const others = cast.adults.slice(3).filter(({ sports }) => sports.includes('padel'));
  const { timeZone } = player.city;
  const venues = await ctx.db.select().from(courts).where(IS_PUBLISHED).orderBy(courts.name);

  const hoursAgo = (hours: number): Context => ({ ...ctx, now: subHours(ctx.now, hours) });

  function timeAndCourt([days, time]: When, sport: InviteForm['sport']) {
    const suited = venues.filter(({ sports }) => sports.includes(sport));
    return {
      startsAt: instantAt(timeZone, daysAfter(dayIn(timeZone, ctx.now), days), time).toISOString(),
      courtId: suited.at(days % suited.length)?.id,
    };
  }

  async function connect(from: Viewer, to: Viewer, hours: number): Promise<void> {
    await requestConnection(hoursAgo(hours + 1), from, to.id);
    await answerRequest(hoursAgo(hours), to, from.id, 'accepted');
  }

  async function agree(
    host: Viewer,
    guest: Viewer,
    when: When,
    hours: number,
    note?: string,
  ): Promise<void> {
    const form = { ...SINGLES, ...timeAndCourt(when, 'tennis'), opponentIds: [guest.id], note };
    const id = await sendInvite(hoursAgo(hours + 1), host, form);
    await answerInvite(hoursAgo(hours), guest, id, { answer: 'accepted', version: 1 });
  }

  for (const [index, friend] of [member, organiser, ...others.slice(0, 5)].entries())
    await connect(friend, player, 200 + index * 170);
  for (const [index, friend] of [organiser, ...others.slice(3, 7)].entries())
    await connect(friend, member, 150 + index * 190);
  await agree(organiser, player, [-1, '09:00'], 90);
  await agree(player, member, [1, '18:00'], 20, 'I’ll book the court if you bring the balls.');
  await sendInvite(hoursAgo(3), others[0], {
    ...PADEL,
    ...timeAndCourt([3, '19:00'], 'padel'),
    partnerId: player.id,
    opponentIds: [member.id, others[1].id],
    note: 'Fancy being my partner?',
  });
  await requestConnection(hoursAgo(26), others[7], player.id);
  await requestConnection(hoursAgo(5), others[8], player.id);
  await requestConnection(hoursAgo(30), player, others[9].id);

  for (const [index, [when, form]] of OPEN_MATCHES.entries()) {
    const id = await postOpenMatch(hoursAgo(12), others[10 + index], {
      ...form,
      ...timeAndCourt(when, form.sport),
    });
    if (form.playersWanted > 1) await joinOpenMatch(hoursAgo(6), organiser, id, 1);
  }

  await connect(youths[1], youth, 300);
  await connect(youths[2], youth, 120);
  await requestConnection(hoursAgo(4), youths[3], youth.id);
  await agree(youths[1], youth, [2, '17:00'], 18);
  await postOpenMatch(hoursAgo(8), youths[2], {
    ...DOUBLES,
    ...timeAndCourt([4, '16:30'], 'tennis'),
    minLevel: 2,
    maxLevel: 5,
    playersWanted: 2,
  });
}
