/**
 * Every string in a reply is one of these, which say who wrote it and who may read it.
 * `server/visibility/text` applies them. The author is found from the nearest `id` around the field.
 */
import { z } from 'zod';
import { t, translatedTable } from '../language';

/** Whose words they are, by what the id names. */
export type WrittenIn =
  | 'profile'
  | 'court'
  | 'review'
  | 'reviewReply'
  | 'tournament'
  | 'entry'
  | 'americanoPlayer'
  | 'match'
  | 'invite'
  | 'group'
  | 'trip';

type NamedThing = 'player' | 'court' | 'event' | 'group';

/** In place of a name that the reader may not have. */
export const STAND_INS = translatedTable<Record<NamedThing, string>>(() => ({
  player: t('Unavailable player'),
  court: t('A court'),
  event: t('An event'),
  group: t('A group'),
}));

/** Stored in place of a name that an operator removed. It reads as one of `REMOVED_NAMES`. */
export const REMOVED_NAME = '—';

const REMOVED_NAMES = translatedTable<Record<NamedThing, string>>(() => ({
  player: t('Unnamed player'),
  court: t('Removed court'),
  event: t('Removed event'),
  group: t('Removed group'),
}));

/** Words a removed name, and leaves any other as it is. */
export const readName = (of: NamedThing, stored: string): string =>
  stored === REMOVED_NAME ? REMOVED_NAMES[of] : stored;

/** In place of a deleted account's name. */
export const formerUser = (): string => t('Former user');

interface Source {
  writtenIn: WrittenIn;
  /** The key of the id, where it isn't `id`. */
  idKey?: string;
}

export type LimitedText = Source &
  (
    | { kind: 'prose' | 'guestName' | 'courtLabel' }
    | { kind: 'photos' }
    | { kind: 'name'; of: NamedThing | null }
  );

export type TextRule =
  LimitedText | { kind: 'open' } | { kind: 'derived'; from: (holder: never) => string };

export const textRules = new WeakMap<z.core.$ZodType, TextRule>();

function declared<Schema extends z.ZodType>(rule: TextRule, schema: Schema): Schema {
  textRules.set(schema, rule);
  return schema;
}

/** Written by Letcord or its operators. */
export const appText = declared({ kind: 'open' }, z.string());

/** Written by its reader, or shown to a guardian or operator who oversees its writer. */
export const ownText = declared({ kind: 'open' }, z.string());

/** Read by a thread's members. Nothing can be added to one between the pools or across a block. */
export const chatText = declared({ kind: 'open' }, z.string());

/** Empty for a youth if an adult wrote it, and across a block. */
export function prose(writtenIn: WrittenIn, idKey?: string): z.ZodString {
  return declared({ kind: 'prose', writtenIn, idKey }, z.string());
}

/** Null wherever `prose` would be empty. */
export function proseOrNull<Shape extends z.ZodType>(
  writtenIn: WrittenIn,
  shape: Shape,
): z.ZodNullable<Shape> {
  return declared({ kind: 'prose', writtenIn }, shape.nullable());
}

/**
 * A name or address that people need to find something. A youth gets it with contacts masked.
 * Across a block it shows only while it is what it was when the block began.
 * Otherwise it reads as its stand-in, or is empty if it is `of` nothing that has one.
 */
export function nameText(writtenIn: WrittenIn, of: NamedThing | null, idKey?: string): z.ZodString {
  return declared({ kind: 'name', writtenIn, of, idKey }, z.string());
}

/** The id of a photo, or a list of them. A photo can hold words, so none newer than a block crosses it. */
export function photosOf<Shape extends z.ZodType<string | string[] | null>>(
  writtenIn: WrittenIn,
  shape: Shape,
): Shape {
  return declared({ kind: 'photos', writtenIn }, shape);
}

/** Beside a true `isGuest`, only initials wherever `prose` would be empty. Else a `playerName`. */
export function playerOrGuestName(writtenIn: WrittenIn, idKey?: string): z.ZodString {
  return declared({ kind: 'guestName', writtenIn, idKey }, z.string());
}

/** Where a fixture is played: only the court's number wherever `prose` would be empty. */
export function courtLabel(idKey?: string): z.ZodString {
  return declared({ kind: 'courtLabel', writtenIn: 'tournament', idKey }, z.string());
}

/** Made of other fields of its object, and so made again once they have been limited. */
export function derivedText<Holder>(from: (holder: Holder) => string): z.ZodString {
  return declared({ kind: 'derived', from }, z.string());
}

export const playerName = nameText('profile', 'player');
export const courtName = nameText('court', 'court');
export const courtAddress = nameText('court', null);
export const eventName = nameText('tournament', 'event');
/** Beside its `organiserId`, where it is kept for longer than the event. */
export const quotedEventName = nameText('profile', 'event', 'organiserId');
export const categoryName = nameText('tournament', null);
export const eventVenue = nameText('tournament', null);
export const groupName = nameText('group', 'group');
