import { z } from 'zod';
import { LINK_KINDS, PARTNER_POSITION } from '../links';
import { endpoint } from './endpoint';
import { courtRef, done, id, idParams, person, queryNumber, sport, text } from './fields';
import { appText, eventName, eventVenue, playerName, playerOrGuestName, prose } from './texts';

const kind = z.enum(LINK_KINDS);
const codeParams = z.object({ code: text(64) });

export const linkPreview = z.object({
  kind,
  /** Null if they chose to show no names. */
  sender: z.object({ id, name: playerName, guestName: prose('profile') }).nullable(),
  sport,
  /** Such as "Padel doubles · Needs a fourth". */
  what: appText,
  /** On the clock of its own city. Empty for a profile. */
  when: appText,
  cityName: appText,
  court: courtRef.nullable(),
  event: z
    .object({
      id,
      name: eventName,
      venue: eventVenue,
      /** A partner or a category must be chosen, so the place is asked for in the event itself. */
      needsChoice: z.boolean(),
    })
    .nullable(),
  /** Of a planned match, so that nobody joins at a time that they haven't seen. */
  version: z.int(),
  closedReason: appText.nullable(),
  /** The player, match or event to open, for a reader who has no more need of the link. */
  opensId: id.nullable(),
});
export type LinkPreview = z.infer<typeof linkPreview>;

const linkChoices = z.object({ showsName: z.boolean(), showsPlace: z.boolean() });
export type LinkChoices = z.infer<typeof linkChoices>;

const ownLink = linkChoices.extend({ code: appText, url: appText, preview: linkPreview });
export type OwnLink = z.infer<typeof ownLink>;

const acceptance = z.object({
  /** The preview's. */
  version: z.int32(),
  /** Asked, by a refusal with this field, where a claimed result is like one that the account has. */
  isSameMatch: z.boolean().optional(),
});
export type Acceptance = z.infer<typeof acceptance>;

const listedGuest = z.object({
  entryId: id,
  position: z.int(),
  listedAs: z.object({ name: playerOrGuestName('entry', 'entryId'), isGuest: z.boolean() }),
  /** Players of the event's area and sport who have this name. */
  namesakes: z.array(person),
  invited: person.nullable(),
});
export type ListedGuest = z.infer<typeof listedGuest>;

export const linksApi = {
  own: endpoint({
    method: 'GET',
    path: '/api/me/links/:kind/:id',
    summary: 'My link to a profile, planned match or event, or to a guest in a result or an entry',
    access: 'adult',
    topics: ['links', 'invites', 'matches', 'tournaments'],
    params: idParams.extend({ kind }),
    query: z.object({ position: queryNumber.int().min(0).max(PARTNER_POSITION).optional() }),
    reply: ownLink,
  }),
  choose: endpoint({
    method: 'PATCH',
    path: '/api/links/:code',
    summary: 'Choose what my link shows',
    access: 'adult',
    topics: ['links'],
    params: codeParams,
    body: linkChoices.partial(),
    reply: done,
  }),
  replace: endpoint({
    method: 'POST',
    path: '/api/links/:code/replacement',
    summary: 'Give my link a new address, and end the old one',
    access: 'adult',
    topics: ['links'],
    params: codeParams,
    reply: done,
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/links/:code/recipient',
    summary: 'Invite an account to claim a guest’s place in an event',
    access: 'adult',
    topics: ['links'],
    params: codeParams,
    body: acceptance.pick({ isSameMatch: true }).extend({ playerId: id }),
    reply: done,
  }),
  guests: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/guests',
    summary: 'The guests of my event, with the accounts that may be theirs',
    access: 'adult',
    topics: ['links', 'tournaments'],
    params: idParams,
    reply: z.object({ sport, items: z.array(listedGuest) }),
  }),
  preview: endpoint({
    method: 'GET',
    path: '/api/links/:code',
    summary: 'What a link leads to',
    access: 'public',
    topics: ['links', 'invites', 'matches', 'tournaments', 'contacts'],
    params: codeParams,
    reply: linkPreview,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/api/links/:code/acceptance',
    summary: 'Connect, join, ask for a place or claim one, as the link offers',
    access: 'player',
    topics: ['everything'],
    params: codeParams,
    body: acceptance,
    reply: z.object({ opensId: id }),
  }),
  page: endpoint({
    method: 'GET',
    path: '/j/:code',
    summary: 'A link’s page',
    access: 'public',
    topics: ['links', 'invites', 'matches', 'tournaments'],
    params: codeParams,
    produces: 'text/html',
  }),
};
