import { UNDISCLOSED } from '@core/age/storeRange';
import { appealsApi } from '@core/api/appeals';
import { blocksApi } from '@core/api/blocks';
import { chatApi } from '@core/api/chat';
import { clubApi } from '@core/api/club/membership';
import { clubEventsApi } from '@core/api/club/events';
import { connectionsApi, contactsApi } from '@core/api/contacts';
import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { groupsApi } from '@core/api/club/groups';
import { youthApi } from '@core/api/guardians';
import { healthApi } from '@core/api/club/health';
import { mirrorApi } from '@core/api/mirror';
import { moderationApi } from '@core/api/moderation';
import { privacyApi } from '@core/api/privacy';
import { profileApi } from '@core/api/profile';
import { reviewsApi } from '@core/api/reviews';
import { calendarApi, scheduleApi } from '@core/api/schedule';
import { drawsApi } from '@core/api/tournamentDraws';
import { travelApi } from '@core/api/club/travel';
import { dayIn, daysAfter } from '@core/time';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { DEMO_PASSWORD } from '../../../dev/demo/logins';
import { say } from '../../support/chat';
import { CITIES } from '../../support/database';
import { addGuest, removePlayer, sayIn, weeklyGame } from '../../support/games';
import { agree, postOpen } from '../../support/invites';
import { measureLevelsNow } from '../../support/levels';
import { linkTo } from '../../support/links';
import { startWith } from '../../support/americanos';
import { playMatch } from '../../support/matches';
import { storeProof } from '../../support/members';
import { SESSION } from '../../support/mirror/session';
import { openEvent } from '../../support/tournaments';
import { addCourt, anyCourt, uploadPhoto } from '../courts/anyCourt';

const at = ({ id }, body?) => ({ params: { id }, body });
const inDays = (days) => daysAfter(dayIn('UTC', new Date()), days);
/** The user signs everything that they write. */
const signatureOf = ({ name, email }) => `From ${name}, ${email}`;

/** What both pools can do. */
export async function playAndTalk({ server, operator, organiser }, user, friend) {
  const text = signatureOf(user);
  await user.call(profileApi.update, { body: { about: text } });
  await user.call(profileApi.setPhoto, {
    body: { base64: readFileSync('assets/favicon.png', 'base64') },
  });
  await user.call(youthApi.answerAgeCheck, { body: UNDISCLOSED });
  await user.call(privacyApi.changeAddress, {
    body: { address: `new.${user.email}`, password: DEMO_PASSWORD },
  });

  await friend.call(connectionsApi.request, at(user));
  const params = { box: 'received' };
  const { items: entries } = await user.call(contactsApi.list, { params });
  await user.call(contactsApi.markSeen, { params, body: { entries } });
  await user.call(
    blocksApi.block,
    at(await (user.guardian ? server.addYouth() : server.addUser())),
  );
  await agree(user, friend, { note: text });
  await postOpen(user, { note: text, discipline: 'doubles' });
  if (user.pool === 'adult') {
    const game = await weeklyGame(user, [friend], { note: text });
    await sayIn(friend, game);
    await addGuest(user, game, text);
    await removePlayer(friend, await weeklyGame(friend, [user]), user);
    await user.call(calendarApi.replaceAddress);
    await linkTo(user, 'profile', user);
  }
  await user.call(mirrorApi.save, at({ id: randomUUID() }, SESSION));
  await startWith(user);
  await playMatch(friend, user);
  await playMatch(user, friend, { note: text });
  await measureLevelsNow(server);

  const event = await openEvent(organiser, {
    format: 'knockout',
    ageBand: user.guardian ? 'u18' : 'adult',
  });
  await event.admit(user, friend);
  await event.draw();
  await organiser.call(drawsApi.book, {
    params: { id: event.id, no: 0 },
    body: { court: '', start: { day: inDays(10), time: '10:00' } },
  });
  const booked = (await user.call(scheduleApi.list)).items.find(({ fixture }) => fixture);
  await user.call(scheduleApi.skipScore, at(booked));
  await event.enter(0, '6-1 6-1');

  const reason = 'abuse';
  await user.call(
    chatApi.report,
    at(await say(server, friend, user, 'Hi'), { reason, details: text }),
  );
  await friend.call(chatApi.report, at(await say(server, user, friend, text), { reason }));
  await user.call(appealsApi.send, { body: { text } });
  const { appeal } = await user.call(appealsApi.mine);
  await operator.call(moderationApi.answerAppeal, at(appeal, { note: `Dear ${user.name}` }));
  return event;
}

export async function manageAndOrganise({ organiser }, user, friend) {
  const text = signatureOf(user);
  const listing = { about: text, contact: { phone: '', email: user.email } };
  const own = await addCourt(user, {
    ...listing,
    about: `Run by ${user.name}`,
    photoIds: [await uploadPhoto(user)],
  });
  await friend.call(reviewsApi.write, at(own, { stars: 2, text: 'Bumpy' }));
  const [review] = (await user.call(reviewsApi.list, at(own))).items;
  await user.call(reviewsApi.reply, at(review, { reply: text }));
  await user.call(courtsApi.namePlace, { body: { name: text } });
  const park = await user.call(courtsApi.addPublic, { body: anyCourt() });
  await user.call(courtClaimsApi.send, at(park, { details: text }));
  await friend.call(courtsApi.report, at(own, { reason: 'untrue' }));
  await user.call(reviewsApi.write, at(await addCourt(organiser), { stars: 5, text }));

  await (await openEvent(user, listing)).admit(friend);
  const played = await openEvent(user, { ...listing, format: 'knockout' });
  await played.admit(friend, organiser);
  await played.draw();
  await played.enter(0, '6-2 6-2');
}

export async function enjoyTheClub({ server, operator }, user, friend) {
  const text = signatureOf(user);
  await user.call(clubApi.redeem, { body: { proof: storeProof(server) } });
  const trip = { cityId: CITIES.madrid, firstDay: inDays(5), lastDay: inDays(6), note: text };
  await user.call(travelApi.plan, { body: trip });
  const clinic = { title: 'Clinic', about: '', venue: 'Jamor', day: inDays(5), time: '10:00' };
  const event = await operator.call(clubEventsApi.publish, {
    body: { ...clinic, cityId: CITIES.lisbon, places: 8 },
  });
  await user.call(clubEventsApi.takePlace, at(event));

  await user.call(healthApi.connect, { body: { storeName: 'Health' } });
  const { consentId } = (await user.call(healthApi.days)).link;
  const days = [{ day: inDays(-2), steps: 9000, sleepMinutes: 420, workouts: [] }];
  await user.call(healthApi.sync, { body: { consentId, days } });

  const group = await user.call(groupsApi.create, { body: { name: 'Early birds', about: text } });
  await friend.call(groupsApi.join, at(group));
  await say(server, { ...user, isMember: true }, { threadId: group.id }, text);
  const theirs = await friend.call(groupsApi.create, { body: { name: 'Night owls', about: '' } });
  await user.call(groupsApi.join, { params: theirs });
  await friend.call(groupsApi.remove, { params: { ...theirs, userId: user.id } });
}
