/** One adult, who shares all that can be shared with a youth and with two players, and then writes in every field. */
import { americanosApi } from '@core/api/americanos';
import { appealsApi } from '@core/api/appeals';
import { chatApi } from '@core/api/chat';
import { childActivityApi } from '@core/api/childActivity';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { healthApi } from '@core/api/club/health';
import { travelApi } from '@core/api/club/travel';
import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { publicCourtForm } from '@core/api/courtShapes';
import { gamesApi } from '@core/api/games';
import { invitesApi } from '@core/api/invites';
import { openMatchesApi } from '@core/api/openMatches';
import { matchesApi } from '@core/api/matches';
import { orderOfPlayApi } from '@core/api/orderOfPlay';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { reviewsApi } from '@core/api/reviews';
import { categoriesApi } from '@core/api/tournamentCategories';
import { drawsApi } from '@core/api/tournamentDraws';
import { entriesApi } from '@core/api/tournamentEntries';
import { tournamentsApi } from '@core/api/tournaments';
import { dayIn, daysAfter } from '@core/time';
import { expect } from 'vitest';
import { americanoBody, gameOf, newPlayer, startWith } from '../../support/americanos';
import { say } from '../../support/chat';
import { connect } from '../../support/contacts';
import { CITIES } from '../../support/database';
import { addRegular } from '../../support/games';
import { agree, singles } from '../../support/invites';
import { matchBody, playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { orderBody } from '../../support/orderOfPlay';
import type { TestServer } from '../../support/server';
import { openSocket } from '../../support/socket';
import { eventForm, guestNames, openEvent } from '../../support/tournaments';
import { addCourt, anyCourt, rate, reviewsOf, uploadPhoto } from '../courts/anyCourt';
import type { MarkerPen } from './markers';

const today = () => dayIn('Europe/Lisbon', new Date());
const eventKinds = () =>
  (['u16', 'adult'] as const).map((ageBand) => ({
    ageBand,
    format: 'league' as const,
    startDay: today(),
  }));

export async function meetEveryone(server: TestServer) {
  const [writer, blocker, bystander] = await Promise.all(
    ['Walter Writer', 'Bea Blocker', 'Sam Bystander'].map((name) => addMember(server, { name })),
  );
  const youth = await server.addYouth();
  const ownChild = await server.addUser({ name: 'Will Writer', age: 15, guardian: writer });
  const court = await addCourt(writer);
  const group = await writer.call(groupsApi.create, { body: { name: 'Early birds', about: '' } });
  await writer.call(channelApi.join);
  const theirCourts = [];
  for (const player of [blocker, bystander]) {
    await connect(writer, player);
    await playMatch(writer, player, { courtId: court.id, playedOn: today() });
    await say(server, writer, player, 'Hello');
    await rate(player, court, 4, 'Good');
    await player.call(groupsApi.join, { params: group });
    await player.call(channelApi.join);
    await player.call(healthApi.connect, { body: { storeName: 'Health' } });
    theirCourts.push(await addCourt(player));
  }
  await agree(blocker, bystander, { courtId: court.id });
  await agree(youth, ownChild, { courtId: court.id });
  await playMatch(youth, ownChild, { courtId: court.id });
  const events = await Promise.all(eventKinds().map((kind) => openEvent(writer, kind)));
  await events[0].admit(youth);
  await events[1].admit(blocker, bystander);
  const gameId = (await gameOf(bystander, [writer, blocker])).id;
  const americano = await startWith(bystander, [writer, blocker, bystander, 'Bia'], { gameId });
  return {
    americano,
    writer,
    blocker,
    bystander,
    youth,
    ownChild,
    court,
    theirCourts,
    group,
    events,
  };
}

export type Cast = Awaited<ReturnType<typeof meetEveryone>>;

async function writeInCourts(
  { write, text, contact }: MarkerPen,
  { writer, court, theirCourts, bystander }: Cast,
) {
  const form = async () =>
    anyCourt({
      name: text(),
      about: text(),
      address: text(),
      contact: contact(),
      bookingUrl: `https://${contact().email.replace('@', '.')}`,
      offer: { text: text(), lastDay: daysAfter(today(), 5) },
      photoIds: [await uploadPhoto(writer)],
      isPartner: true,
    });
  await write(writer, courtsApi.create, { body: await form() });
  await write(writer, courtsApi.update, { params: court.params, body: await form() });
  const facts = () => ({ ...publicCourtForm.parse(anyCourt()), name: text(), address: text() });
  await write(writer, courtsApi.addPublic, { body: facts() });
  const park = await writer.call(courtsApi.addPublic, { body: anyCourt() });
  await write(writer, courtsApi.correctPublic, { params: park, body: facts() });
  await write(writer, courtClaimsApi.send, { params: park, body: { details: text() } });
  const place = await write(writer, courtsApi.namePlace, { body: { name: text() } });
  await agree(writer, bystander, { courtId: place.id });
  for (const { params } of theirCourts)
    await write(writer, reviewsApi.write, { params, body: { stars: 1, text: text() } });
  for (const params of await reviewsOf(bystander, court))
    await write(writer, reviewsApi.reply, { params, body: { reply: text() } });
}

async function writeInEvents(
  { write, text, contact }: MarkerPen,
  { writer, events, ownChild }: Cast,
) {
  const form = (kind) =>
    eventForm({
      ...kind,
      name: text(),
      categoryName: text(),
      about: text(),
      venue: text(),
      contact: contact(),
    });
  for (const [at, event] of events.entries()) {
    const { id, params } = event;
    const kind = eventKinds()[at];
    const pairs = await write(writer, tournamentsApi.create, {
      body: form({ ...kind, discipline: 'doubles' }),
    });
    await writer.call(tournamentsApi.publish, { params: pairs });
    const child = kind.ageBand === 'adult' ? undefined : { id: ownChild.id, name: text() };
    await write(writer, entriesApi.join, {
      params: pairs,
      body: { child, partner: { name: text() } },
    });

    const weekend = await openEvent(writer, kind);
    await write(writer, categoriesApi.add, {
      params: weekend.params,
      body: { ...eventForm(kind), categoryName: text(), firstCategoryName: text() },
    });
    await weekend.addGuests(guestNames(4));
    await weekend.draw();
    const [courts, day] = [[`1 ${text()}`, `2 ${text()}`], eventForm().startDay];
    // A change only picks one of the plan's courts, so its text shows once the plan has that court.
    const change = { kind: 'close', day, court: courts[1], isClosed: false };
    await expect(
      write(writer, orderOfPlayApi.change, { params: weekend.params, body: { change } }),
    ).rejects.toThrow('Plan the order of play first');
    await write(writer, orderOfPlayApi.plan, {
      params: weekend.params,
      body: orderBody([day], { courts, leagueIds: [weekend.id] }),
    });

    await write(writer, tournamentsApi.update, { params, body: form(kind) });
    const entrants = [text(), 'Plain Guest'].map((name) => ({ players: [{ name }] }));
    await write(writer, entriesApi.add, { params, body: { entrants } });
    const entryId = (await event.get()).entries.at(-1)!.id;
    await write(writer, entriesApi.renameGuest, {
      params: { id, entryId },
      body: { seat: 0, name: text() },
    });
    await event.draw();
    await event.share();
    for (const { no } of (await event.view()).fixtures) {
      const start = { day: daysAfter(today(), 1), time: '12:00' };
      await write(writer, drawsApi.book, { params: { id, no }, body: { court: text(), start } });
      if (no % 2 === 0) await event.enter(no, '6-1 6-1');
    }
  }
}

async function writeInMatches({ write, text }: MarkerPen, { writer, bystander, court }: Cast) {
  const result = () => ({
    ...matchBody(bystander, { partner: { guest: text() }, note: text() }),
    opponents: [{ userId: bystander.id }, { guest: text() }],
  });
  await write(writer, matchesApi.log, { body: result() });
  const params = await writer.call(matchesApi.log, {
    body: matchBody(bystander, { score: '6-0' }),
  });
  await write(writer, matchesApi.edit, { params, body: { ...result(), version: 1 } });
  await write(writer, matchesApi.setNote, { params, body: { note: text() } });
  await write(writer, matchesApi.report, { params, body: { reason: 'other', details: text() } });

  const plan = () => ({
    ...singles(),
    courtId: court.id,
    opponentIds: [bystander.id],
    note: text(),
  });
  await write(writer, invitesApi.send, { body: plan() });
  await write(writer, chatApi.propose, { params: bystander, body: plan() });
  const openMatch = () => ({ ...plan(), minLevel: 1, maxLevel: 7, playersWanted: 1 });
  await write(writer, openMatchesApi.post, { body: openMatch() });
  const game = await write(writer, openMatchesApi.post, { body: openMatch() });
  await write(writer, gamesApi.edit, {
    params: game,
    body: { note: text(), places: 8, isWeekly: true },
  });
  await addRegular(writer, game, bystander);
  await write(writer, gamesApi.addGuest, { params: game, body: { name: text() } });
}

async function writeInAmericanos(
  { write, text }: MarkerPen,
  { writer, bystander, americano }: Cast,
) {
  const change = { kind: 'join', player: newPlayer(text()) };
  await write(writer, americanosApi.change, { params: americano, body: { change } });
  const gameId = (await gameOf(writer, [bystander])).id;
  const params = await write(writer, americanosApi.start, {
    body: americanoBody([writer, bystander, text(), 'Bia'], { gameId }),
  });
  await writer.call(americanosApi.setLink, { params, body: { isOn: true } });
}

async function writeInClub(
  server: TestServer,
  { write, text }: MarkerPen,
  { writer, bystander, group }: Cast,
) {
  await write(writer, groupsApi.create, { body: { name: text(), about: text() } });
  await write(writer, groupsApi.edit, { params: group, body: { name: text(), about: text() } });
  const stay = { cityId: CITIES.porto, firstDay: today(), lastDay: daysAfter(today(), 2) };
  await write(writer, travelApi.plan, { body: { ...stay, note: text() } });
  await write(writer, healthApi.connect, { body: { storeName: text() } });
  const socket = await openSocket(server, writer);
  const { threadId } = await writer.call(channelApi.get);
  for (const to of [bystander, { threadId: group.id }, { threadId: threadId! }])
    await socket.say(to, text());
}

async function writeToOperators(server: TestServer, { write, text }: MarkerPen, cast: Cast) {
  const { writer, bystander, youth, ownChild, court, group, events } = cast;
  const { id: messageId } = await say(server, youth, ownChild, 'Hi');
  for (const [contract, params] of [
    [playersApi.report, bystander],
    [courtsApi.report, cast.theirCourts[1]],
    [reviewsApi.report, (await reviewsOf(writer, court))[0]],
    [chatApi.report, await say(server, bystander, writer, 'Hi')],
    [tournamentsApi.report, events[1]],
    [groupsApi.report, group],
    [childActivityApi.reportMessage, { id: ownChild.id, messageId }],
  ])
    await write(writer, contract, { params, body: { reason: 'other', details: text() } });
  await write(writer, appealsApi.send, { body: { text: text() } });
}

export async function writeEverywhere(server: TestServer, pen: MarkerPen, cast: Cast) {
  await pen.write(cast.writer, profileApi.update, {
    body: { name: pen.text(), about: pen.text() },
  });
  await writeInCourts(pen, cast);
  await writeInEvents(pen, cast);
  await writeInMatches(pen, cast);
  await writeInAmericanos(pen, cast);
  await writeInClub(server, pen, cast);
  await writeToOperators(server, pen, cast);
}
