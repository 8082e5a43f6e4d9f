import { z } from 'zod';
import { ADMISSIONS, ANSWERS, GENDER_RULES, INVITE_STATUSES } from '../invites';
import { PLAYERS_PER_SIDE } from '../profile';
import { SIDES } from '../scoring';
import { city, townRef } from './cities';
import { endpoint } from './endpoint';
import {
  cityId,
  courtRef,
  day,
  discipline,
  done,
  id,
  idParams,
  instant,
  level,
  person,
  queryCityId,
  queryList,
  sport,
  text,
  timeOfDay,
} from './fields';
import { matchSummary } from './matchShapes';
import { courtAddress, courtLabel, nameText, playerOrGuestName, prose } from './texts';

export const participant = z.object({
  side: z.enum(SIDES),
  answer: z.enum(ANSWERS),
  isHost: z.boolean(),
  wantsMove: z.boolean(),
  /** Is asked to each date of a weekly game, as its host is. */
  isRegular: z.boolean(),
  /** On the waiting list, from 1 for the next. */
  queueNo: z.int().nullable(),
});

export const admission = z.enum(ADMISSIONS);
export const genderRule = z.enum(GENDER_RULES);

/** Someone without an account, for whom a host keeps a place. */
const gameGuest = z.object({
  id,
  name: playerOrGuestName('profile', 'addedById'),
  isGuest: z.literal(true),
  addedById: id,
  /** Their place is kept every week. */
  isRegular: z.boolean(),
});
export type GameGuest = z.infer<typeof gameGuest>;

const opening = z.object({
  /** The same for every date of a weekly game. */
  gameId: id,
  minLevel: level,
  maxLevel: level,
  /** All of them, free or not. */
  places: z.int(),
  placesLeft: z.int(),
  /** How many are on the waiting list. */
  queueLength: z.int(),
  /** Its players say In or Out, it has a waiting list, and its host moves it without asking. */
  isGroup: z.boolean(),
  admission,
  genderRule,
  /** Named only to its players. */
  guests: z.array(gameGuest),
  /** Null unless it still repeats. Of an earlier date, only the game's regulars are told it. */
  weekly: z
    .object({
      /** 0 for Sunday. */
      weekday: z.int(),
      time: timeOfDay,
      /** The date that is asking. */
      comingId: id,
      /** Its day, had nobody moved it. */
      day,
      /** The weeks to come that have no game. */
      skippedDays: z.array(day),
    })
    .nullable(),
});

const matchCity = city.pick({ id: true, name: true, timeZone: true });
export type MatchCity = z.infer<typeof matchCity>;

/** It keeps its address for those who play there, even once it is no longer listed. */
const matchCourt = courtRef.extend({ address: courtAddress, isListed: z.boolean() });

const eventFixture = z.object({
  tournamentId: id,
  no: z.int(),
  eventName: nameText('tournament', 'event', 'tournamentId'),
  /** The organiser set its time. No invite lies behind it: it opens and changes in its event. */
  isBooked: z.boolean(),
  /** What the organiser has booked for this time; else empty. */
  venue: nameText('tournament', null, 'tournamentId'),
  court: courtLabel('tournamentId'),
  /** Its players may enter its result. */
  takesResult: z.boolean(),
});

/** A planned match as one player sees it. An open match is an invite to a whole city. */
export const invite = z.object({
  id,
  /** Rises with each change to its time, court or proposal. */
  version: z.int(),
  status: z.enum(INVITE_STATUSES),
  isCancelled: z.boolean(),
  sport,
  discipline,
  startsAt: instant,
  city: matchCity,
  town: townRef,
  court: matchCourt.nullable(),
  note: prose('invite'),
  me: participant.nullable(),
  /** Someone who hasn't joined an open match is told only its host. Only the host sees requests. */
  others: z.array(person.extend(participant.shape)),
  opening: opening.nullable(),
  proposal: z.object({ startsAt: instant, court: matchCourt.nullable() }).nullable(),
  fixture: eventFixture.nullable(),
  hasResult: z.boolean(),
});
export type Invite = z.infer<typeof invite>;

export const timeAndCourt = z.object({ startsAt: instant, courtId: id.nullish() });
export type TimeAndCourt = z.infer<typeof timeAndCourt>;

const proposalForm = timeAndCourt.extend({
  /** The version that the form was filled in from. A change since then is refused. */
  version: z.int32().optional(),
});
export type ProposalForm = z.infer<typeof proposalForm>;

export const planForm = timeAndCourt.extend({
  sport,
  discipline,
  /** The sender's own unless given. */
  cityId: cityId.optional(),
  note: text(200).optional(),
});
export type PlanForm = z.infer<typeof planForm>;

export const inviteForm = planForm.extend({
  opponentIds: z.array(id).max(PLAYERS_PER_SIDE.doubles),
  partnerId: id.nullish(),
});
export type InviteForm = z.infer<typeof inviteForm>;

export const yesOrNo = z.enum(['accepted', 'declined']);
export type YesOrNo = z.infer<typeof yesOrNo>;

export const inviteAnswer = z.object({ answer: yesOrNo, version: z.int32() });
export type InviteAnswer = z.infer<typeof inviteAnswer>;

const setupQuery = z.object({
  playerId: id.optional(),
  courtId: id.optional(),
  cityId: queryCityId.optional(),
  sport: sport.optional(),
});
export type InviteSetupQuery = z.infer<typeof setupQuery>;

const meetingCity = matchCity.extend({
  /** My next trip there, unless it is my own city. */
  trip: z.object({ id, firstDay: day, lastDay: day }).nullable(),
});
export type MeetingCity = z.infer<typeof meetingCity>;

const inviteSetup = z.object({
  /** Null for one who can't be found, like the court. */
  player: person.nullable(),
  court: courtRef.nullable(),
  sport,
  /** Where the match could be, the likeliest first. */
  cities: z.array(meetingCity),
});
export type InviteSetup = z.infer<typeof inviteSetup>;

export const invitesApi = {
  setup: endpoint({
    method: 'GET',
    path: '/api/invite-setup',
    summary: 'What a new invite starts from, given a player, a court, a city or a sport',
    access: 'player',
    topics: ['invites', 'contacts', 'matches', 'courts', 'club'],
    query: setupQuery,
    reply: inviteSetup,
  }),
  suggestions: endpoint({
    method: 'GET',
    path: '/api/suggested-times',
    summary: 'The next times at which these players and I are usually free',
    access: 'player',
    topics: ['invites', 'tournaments', 'club'],
    query: z.object({ playerIds: queryList(id).optional(), cityId: queryCityId.optional() }),
    reply: z.object({ items: z.array(instant) }),
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/invites',
    summary: 'Invite one to three players to a match',
    access: 'player',
    topics: ['invites'],
    body: inviteForm,
    reply: invite,
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/invites/:id',
    summary: 'An invite of mine, or an open match that I may join',
    access: 'active',
    topics: ['invites', 'matches'],
    params: idParams,
    reply: invite,
  }),
  results: endpoint({
    method: 'GET',
    path: '/api/invites/:id/results',
    summary: 'My results of a planned match: one, unless a rematch followed',
    access: 'active',
    topics: ['invites', 'matches'],
    params: idParams,
    reply: z.object({ items: z.array(matchSummary) }),
  }),
  answer: endpoint({
    method: 'POST',
    path: '/api/invites/:id/answer',
    summary: 'Accept or decline the version that I saw: an invite, its proposal, or a game’s date',
    access: 'active',
    topics: ['invites', 'tournaments'],
    params: idParams,
    body: inviteAnswer,
    reply: done,
  }),
  propose: endpoint({
    method: 'POST',
    path: '/api/invites/:id/proposals',
    summary: 'Propose another time or court, which the others must accept',
    access: 'player',
    topics: ['invites', 'tournaments'],
    params: idParams,
    body: proposalForm,
    reply: done,
  }),
  addPlayer: endpoint({
    method: 'POST',
    path: '/api/invites/:id/players',
    summary: 'Invite someone to a free place in my match',
    access: 'player',
    topics: ['invites'],
    params: idParams,
    body: z.object({ playerId: id }),
    reply: done,
  }),
  withdraw: endpoint({
    method: 'POST',
    path: '/api/invites/:id/withdrawal',
    summary: 'Cancel a match, skip one week of a game, or leave one that can go on without me',
    access: 'active',
    topics: ['invites', 'tournaments'],
    params: idParams,
    reply: done,
  }),
};
