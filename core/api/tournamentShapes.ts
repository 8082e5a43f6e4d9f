/** What travels to and from the tournament routes. */
import { z } from 'zod';
import { AGE_BANDS } from '../age';
import { t, tError } from '../language';
import { money } from '../money';
import { SET_FORMATS } from '../scoring';
import {
  FEWEST_ENTRANTS,
  formatOf,
  LONGEST_NAME,
  MOST_ENTRANTS,
  pairName,
  SEEDINGS,
  STATUSES,
  withoutContacts,
} from '../tournament';
import { townRef } from './cities';
import { contact, contactForm } from './contactDetails';
import { drawRules, scheduledDraw } from './drawShapes';
import {
  cityId,
  day,
  discipline,
  editVersion,
  id,
  level,
  line,
  person,
  requiredLine,
  seenVersion,
  sport,
  text,
  timeOfDay,
  type Person,
} from './fields';
import { disputeReason, matchStatus } from './matchShapes';
import { matchScoreSchema } from './scores';
import {
  appText,
  categoryName,
  derivedText,
  eventName,
  eventVenue,
  ownText,
  playerOrGuestName,
  prose,
  proseOrNull,
} from './texts';

export const optionalTime = z.union([timeOfDay, z.literal('')], tError('Choose a time.'));
const PLACES_RULE = tError('An event takes {min} to {max} entrants.', {
  min: FEWEST_ENTRANTS,
  max: MOST_ENTRANTS,
});

export const tournamentSettings = z.object({
  name: requiredLine(80, tError('Give the event a name.')),
  about: text(2000),
  sport,
  discipline,
  ageBand: z.enum(AGE_BANDS),
  startDay: day,
  endDay: day,
  startTime: optionalTime,
  endTime: optionalTime,
  venue: requiredLine(120, tError('Say where it is played.')),
  courtId: id.nullable(),
  fee: money.nullable(),
  minLevel: level,
  maxLevel: level,
  places: z.int(PLACES_RULE).min(FEWEST_ENTRANTS, PLACES_RULE).max(MOST_ENTRANTS, PLACES_RULE),
  ...drawRules.shape,
  setFormat: z.enum(SET_FORMATS),
  seeding: z.enum(SEEDINGS),
  playersEnterResults: z.boolean(),
  isPartner: z.boolean(),
  hasEarlyAccess: z.boolean(),
});

/** What all the categories of an event have in common. Any other setting is a category's own. */
export const SHARED_SETTINGS = [
  'name',
  'about',
  'sport',
  'startDay',
  'endDay',
  'startTime',
  'endTime',
  'venue',
  'courtId',
  'contact',
  'fee',
  'isPartner',
  'hasEarlyAccess',
] as const;

type SharedSetting = (typeof SHARED_SETTINGS)[number];

const settingsWithContact = tournamentSettings.extend({ contact: contactForm });

export const categorySettings = settingsWithContact.omit(
  Object.fromEntries(SHARED_SETTINGS.map((field) => [field, true])) as Record<SharedSetting, true>,
);
export type CategorySettings = z.output<typeof categorySettings>;

export const LONGEST_CATEGORY_NAME = 40;

export function checkCategory(form: CategorySettings, ctx: z.RefinementCtx): void {
  const refuse = (field: keyof CategorySettings, message: string): void =>
    ctx.addIssue({ code: 'custom', path: [field], message });
  if (form.maxLevel < form.minLevel) refuse('maxLevel', t('This is below the lowest level.'));
  if (formatOf(form).settings().advancing && form.advancing > form.groupSize) {
    refuse('advancing', t('That is more than a group holds.'));
  }
}

export const tournamentForm = settingsWithContact
  .extend({
    /** Left out, it stays as it is. */
    categoryName: line(LONGEST_CATEGORY_NAME).optional(),
    version: seenVersion,
  })
  .superRefine(({ startDay, endDay, startTime, endTime }, ctx) => {
    const refuse = (field: string): void =>
      ctx.addIssue({ code: 'custom', path: [field], message: t('It can’t end before it starts.') });
    if (endDay < startDay) refuse('endDay');
    if (endDay === startDay && endTime && endTime <= startTime) refuse('endTime');
  })
  .superRefine(checkCategory);
export type TournamentForm = z.output<typeof tournamentForm>;

const category = tournamentSettings
  .pick({
    discipline: true,
    ageBand: true,
    format: true,
    minLevel: true,
    maxLevel: true,
    places: true,
  })
  .extend({ id, categoryName, status: z.enum(STATUSES), entrantCount: z.int() });
export type Category = z.infer<typeof category>;

const shown = z.object({
  id,
  /** The id of its first category, which stands for the whole event. */
  eventId: id,
  name: eventName,
  categoryName,
  /** This one included, in the order they were added. */
  categories: z.array(category),
  venue: eventVenue,
  town: townRef,
  status: z.enum(STATUSES),
  /** Only members can see it yet. */
  isEarly: z.boolean(),
  entrantCount: z.int(),
});

export const tournamentSummary = tournamentSettings
  .pick({
    sport: true,
    discipline: true,
    ageBand: true,
    format: true,
    startDay: true,
    endDay: true,
    fee: true,
    isPartner: true,
    minLevel: true,
    maxLevel: true,
    places: true,
  })
  .extend(shown.shape);
export type TournamentSummary = z.infer<typeof tournamentSummary>;

/** A phone number or address beside it is left out, since others read it. */
export const entrantName = line(LONGEST_NAME)
  .overwrite((name) => withoutContacts(name).replace(/\s+/g, ' ').trim())
  .min(1, tError('Enter a name.'));

/** An account holder, or a guest. */
export const entryPlayer = z.union(
  [z.object({ id }), z.object({ name: entrantName })],
  tError('Choose a player, or give a name of at most {max} characters.', { max: LONGEST_NAME }),
);
export type EntryPlayer = z.output<typeof entryPlayer>;

/** `asked` waits for the organiser, and `invited` for a player. */
const ENTRY_STATES = ['asked', 'invited', 'in', 'withdrawn'] as const;
export type EntryState = (typeof ENTRY_STATES)[number];

export const namedEntry = z.object({
  id,
  name: derivedText(({ players }: { players: Person[] }) =>
    pairName(players.map(({ name }) => name)),
  ),
  players: z.array(person.extend({ name: playerOrGuestName('entry'), isGuest: z.boolean() })),
});

const entry = namedEntry.extend({
  state: z.enum(ENTRY_STATES),
  seed: z.int().nullable(),
  isChampion: z.boolean(),
  /** After the current round of a box league. */
  isLeaving: z.boolean(),
  /** The viewer's own, or their child's. */
  isMine: z.boolean(),
  awaitsMe: z.boolean(),
  /** For the organiser of several categories: for each player, the others that they are in. */
  alsoIn: z.array(z.array(id)).optional(),
});
export type Entry = z.infer<typeof entry>;

/** The match that a fixture is in its players' histories. */
const fixtureMatch = z.object({
  no: z.int(),
  /** For its players. */
  matchId: id.nullable(),
  status: matchStatus,
  disputeReason: disputeReason.nullable(),
  /** What its players logged, while the fixture has no result. */
  logged: z.object({ score: matchScoreSchema, playedOn: day }).nullable(),
});
export type FixtureMatch = z.infer<typeof fixtureMatch>;

export const tournament = tournamentSettings.extend({
  ...shown.shape,
  /** With its category's: "Spring Open · Women B". */
  fullName: eventName,
  version: editVersion,
  cityId,
  timeZone: appText,
  isCutShort: z.boolean(),
  about: prose('tournament'),
  /** Null across the youth line or a block. */
  organiser: person.nullable(),
  contact: proseOrNull('tournament', contact),
  isOrganiser: z.boolean(),
  publicUrl: appText.nullable(),
  /** For the organiser. */
  leagueFee: z.object({ owed: money, isPaid: z.boolean() }).nullable(),
  /** The viewer's children who could still be entered. */
  children: z.array(z.object({ id, name: ownText })),
  entries: z.array(entry),
  draw: scheduledDraw.nullable(),
  /** For the organiser: fixtures whose result a player says is wrong. */
  disputed: z.array(z.int()),
  /** The viewer's own and, for the organiser, all that aren't settled. */
  matches: z.array(fixtureMatch),
});
export type Tournament = z.infer<typeof tournament>;
