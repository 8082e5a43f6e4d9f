/** A small town with a row in every table, results in every state and a job of every kind. */
import { accountsApi } from '@core/api/accounts';
import { chatApi } from '@core/api/chat';
import { channelApi } from '@core/api/club/groups';
import { leagueFeeApi } from '@core/api/club/leagueFee';
import { perksApi } from '@core/api/club/perks';
import { youthApi } from '@core/api/guardians';
import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { privacyApi } from '@core/api/privacy';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { dayIn, daysAfter } from '@core/time';
import { reviewMembership } from '@server/club/membership/review';
import { enqueue } from '@server/jobs/queue';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { enjoyTheClub, manageAndOrganise, playAndTalk } from '../../server/privacy/useEveryArea';
import { agree, answer, inHours, invite, propose, singles, withdraw } from '../../support/invites';
import { confirm, logWin, playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import type { TestServer } from '../../support/server';
import { openEvent } from '../../support/tournaments';

const inDays = (days) => daysAfter(dayIn('UTC', new Date()), days);
const dispute = (player, id) =>
  player.call(matchesApi.dispute, { params: { id }, body: { version: 1, reason: 'score' } });

async function logResults({ server, operator, organiser }, ana, marta) {
  const leaver = await server.addUser({ name: 'Luís Leite' });
  await playMatch(ana, leaver, { playedOn: inDays(-6) });
  await playMatch(ana, [organiser, leaver], { partner: { userId: marta.id }, sport: 'padel' });
  await playMatch(marta, ana, { playedOn: inDays(-1), score: '7-6 4-6 10-8', note: 'Windy' });
  await playMatch(ana, marta, { playedOn: inDays(-2), score: '6-4 2-1 ret.' });
  await playMatch(ana, marta, { playedOn: inDays(-3), isFriendly: true });
  await logWin(ana, [], { opponents: [{ guest: 'Gil Guest' }], note: 'On holiday' });
  await logWin(organiser, marta, { playedOn: inDays(-1) });
  await dispute(marta, await logWin(ana, marta, { playedOn: inDays(-4), note: 'Long day' }));
  await operator.call(accountModerationApi.voidMatch, {
    params: { id: ana.id, subjectId: await playMatch(ana, marta, { score: '6-0 6-0' }) },
    body: { note: 'Never played' },
  });
  await leaver.call(privacyApi.deleteAccount, { body: { password: DEMO_PASSWORD } });
}

async function runEvents({ server, organiser }, ana, marta) {
  const ines = await server.addUser({ name: 'Inês Costa' });
  const league = await openEvent(organiser, { name: 'Winter League', format: 'league' });
  await league.admit(ana, marta, ines);
  await league.addGuests(['Gil Guest']);
  await league.draw();
  const { fixtures } = await league.view();
  const between = (...names) =>
    fixtures.findIndex(({ a, b }) => names.includes(a.name) && names.includes(b.name));
  const awaited = async () => (await ines.call(historyApi.awaitingMe)).items[0].id;
  await league.enter(between(ana.name, 'Gil Guest'), '6-2 6-3');
  await league.enter(between(ana.name, ines.name), '6-4 7-5');
  await confirm(ines, await awaited());
  await league.enter(between(marta.name, ines.name), '6-1 6-4');
  await dispute(ines, await awaited());
  await organiser.call(drawsApi.book, {
    params: { id: league.id, no: between(ana.name, marta.name) },
    body: { court: 'Court 2', start: { day: inDays(10), time: '18:00' } },
  });

  const pairs = await openEvent(organiser, { name: 'Pairs Cup', discipline: 'doubles' });
  await marta.call(entriesApi.join, {
    params: pairs.params,
    body: { partner: { id: ines.id } },
  });
}

async function makePlans({ organiser }, ana, marta) {
  await propose(marta, await agree(ana, marta, { startsAt: inHours(50) }), {
    startsAt: inHours(52),
  });
  await withdraw(ana, await agree(ana, marta, { startsAt: inHours(74) }));
  await answer(ana, await invite(organiser, ana, { startsAt: inHours(98) }), 'declined');
  await marta.call(chatApi.propose, {
    params: { id: ana.id },
    body: { ...singles(), startsAt: inHours(122), opponentIds: [ana.id] },
  });
}

export async function fillTown(server: TestServer) {
  const sports = ['tennis', 'padel'];
  const operator = await addOperator(server);
  const organiser = await server.addUser({ name: 'Rui Neves', sports });
  const town = { server, operator, organiser };
  const ana = await server.addUser({ name: 'Ana Silva', email: 'ana@letcord.test', sports });
  const marta = await addMember(server, { name: 'Marta Reis', sports });
  const tiago = await server.addUser({ name: 'Tiago Silva', age: 15, guardian: ana });

  server.clock.advance({ days: -8 });
  await logWin(marta, ana, { playedOn: inDays(-9), score: '6-2 6-2' });
  server.clock.advance({ days: 8, hours: -1 });

  await operator.call(leagueFeeApi.set, { body: { price: { amount: 4000, currency: 'EUR' } } });
  const perk = { brand: 'String Shop', offer: '15% off', details: '', code: 'CORD' };
  await operator.call(perksApi.publish, { body: { ...perk, website: '', lastDay: '' } });
  await playAndTalk(town, ana, marta);
  await manageAndOrganise(town, ana, marta);
  await enjoyTheClub(town, ana, marta);
  await marta.call(channelApi.join);
  const youthEvent = await playAndTalk(town, { ...tiago, guardian: ana }, await server.addYouth());
  await tiago.call(youthApi.askGuardian, {
    body: { subject: 'tournament', subjectId: youthEvent.id },
  });
  await logResults(town, ana, marta);
  await runEvents(town, ana, marta);
  await makePlans(town, ana, marta);

  await server.addUser({ name: 'Pia Pending', age: 13, guardianEmail: 'parent@letcord.test' });
  await operator.call(accountModerationApi.suspend, {
    params: { id: (await server.addUser({ email: 'suspended@letcord.test' })).id },
    body: { note: 'Abuse' },
  });
  await server.act((ctx) => enqueue(ctx, reviewMembership, { userId: marta.id }));
  server.clock.advance({ hours: 1 });
  await server.sweep();
  await server.nobody.call(accountsApi.requestCode, { body: { address: marta.email } });
  return { ana, marta, tiago, organiser, operator };
}
