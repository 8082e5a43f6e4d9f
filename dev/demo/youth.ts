/** A family for the guardian to watch over, and a morning's work for the operator. */
import { dayOf } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import { reportMessage } from '@server/chat/reportMessage';
import { sendMessage } from '@server/chat/sendMessage';
import type { Context } from '@server/context';
import { reportCourt } from '@server/courts/reports';
import { courts, IS_PUBLISHED } from '@server/courts/tables';
import { answerAgeCheck } from '@server/guardians/ageCheck';
import { askGuardian } from '@server/guardians/requests';
import { sendAppeal } from '@server/moderation/appeals';
import { setOperator } from '@server/moderation/operators';
import { suspendAccount } from '@server/moderation/standing';
import { add } from 'date-fns/add';
import { subHours } from 'date-fns/subHours';
import { and, arrayContains, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { addPerson } from './addPerson';
import type { Cast } from './cast';
import { DEMO_LOGINS } from './logins';

async function write(ctx: Context, from: Viewer, to: Viewer, text: string): Promise<string> {
  return (await sendMessage(ctx, from, { id: randomUUID(), to: { playerId: to.id }, text })).id;
}

export async function addDemoYouth(ctx: Context, cast: Cast): Promise<void> {
  const { youth, youths, adults, organiser, operator } = cast;
  const hoursAgo = (hours: number): Context => ({ ...ctx, now: subHours(ctx.now, hours) });
  const [court] = await ctx.db
    .select()
    .from(courts)
    .where(
      and(
        IS_PUBLISHED,
        ne(courts.managerId, organiser.id),
        arrayContains(courts.sports, ['tennis']),
      ),
    )
    .orderBy(courts.name);

  await askGuardian(hoursAgo(3), youth, { subject: 'court', subjectId: court.id });
  await addPerson(ctx, {
    name: 'Carlota Matos',
    email: 'carlota@letcord.test',
    birthDate: dayOf(add(ctx.now, { years: -14, days: 40 })),
    guardianEmail: DEMO_LOGINS.guardian.email,
  });

  await setOperator(hoursAgo(2000), DEMO_LOGINS.operator.email, true);
  const seller = await addPerson(hoursAgo(60), {
    name: 'Xavier Brito',
    email: 'xavier@letcord.test',
  });
  const advert = await write(
    hoursAgo(50),
    seller,
    adults[9],
    'Pro rackets at 80% off. Pay today by transfer.',
  );
  await reportMessage(hoursAgo(49), adults[9], advert, { reason: 'spam', details: '' });
  await suspendAccount(hoursAgo(30), operator, seller.id, 'Advertising in chats.');
  await reportCourt(hoursAgo(20), organiser, court.id, {
    reason: 'untrue',
    details: 'Our club has run these courts since September, and the contact is out of date.',
  });

  const [winner, loser] = youths.slice(-2);
  await write(hoursAgo(6), winner, loser, 'Good game today! Same time next week?');
  const insult = await write(
    hoursAgo(5),
    loser,
    winner,
    'You cheated on every call. Nobody wants you here.',
  );
  await reportMessage(hoursAgo(4), winner, insult, {
    reason: 'abuse',
    details: 'It isn’t the first time.',
  });

  const father = await addPerson(hoursAgo(9), {
    name: 'Óscar Valente',
    email: 'oscar@letcord.test',
    age: 48,
  });
  await answerAgeCheck(hoursAgo(9), father, { lowerBound: 13, upperBound: 17 });
  await sendAppeal(hoursAgo(8), father, 'I’m 48. I signed up on my daughter’s old phone.');
}
