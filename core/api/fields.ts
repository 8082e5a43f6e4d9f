/** Schemas that every area builds its contracts from. */
import { z } from 'zod';
import { tError, type RuleMessage } from '../language';
import { DISCIPLINES, HIGHEST_LEVEL, LEVEL_STEP, LOWEST_LEVEL, SPORTS } from '../profile';
import { RANK_CLASSES } from '../ranking';
import { issueText } from './issueText';
import { appText, courtName, photosOf, playerName } from './texts';

// Every contract is built on this file, so the server and the app's forms both get these words.
z.config({ customError: issueText });

export const id = z.uuid(tError('We can’t find that.')).toLowerCase();
export const idParams = z.object({ id });
export const cityId = z.int32(tError('Choose a city.')).positive(tError('Choose a city.'));

const inOurEra = (text: string): boolean => text >= '1900' && text < '2200';
export const day = z.iso.date(tError('Choose a date.')).refine(inOurEra, tError('Check the year.'));
/** HH:mm on a city's clock. */
export const timeOfDay = z.iso.time({ precision: -1, ...tError('Choose a time.') });
export const instant = z.iso
  .datetime(tError('Choose a date and time.'))
  .refine(inOurEra, tError('Check the year.'));

export const sport = z.enum(SPORTS, tError('Choose a sport.'));
export const discipline = z.enum(DISCIPLINES, tError('Choose singles or doubles.'));
export const level = z.number().min(LOWEST_LEVEL).max(HIGHEST_LEVEL).multipleOf(LEVEL_STEP);

export const rankClass = z.literal(RANK_CLASSES);
export const slot = z
  .object({
    weekday: z.int().min(0).max(6),
    startHour: z.int().min(0).max(23),
    endHour: z.int().min(1).max(24),
  })
  .refine(
    ({ startHour, endHour }) => startHour < endHour,
    tError('A slot must end after it starts.'),
  );

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Typed text, trimmed; may be empty. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, tError('Use at most {most} characters.', { most: maxLength }))
    .refine((value) => !UNSTORABLE.test(value), tError('This has a character that we can’t save.'));
}

export function requiredText(maxLength: number, whenEmpty: RuleMessage): z.ZodString {
  return text(maxLength).min(1, whenEmpty);
}

// What pasting brings along unseen. The two joiners stay, since some scripts need them.
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164\uFEFF]/g;
const toOneLine = (typed: string): string =>
  typed.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();

/** A name, a title or an address, as it looked to whoever typed it; may be empty. */
export function line(maxLength: number): z.ZodString {
  return text(maxLength).overwrite(toOneLine);
}

export function requiredLine(maxLength: number, whenEmpty: RuleMessage): z.ZodString {
  return line(maxLength).min(1, whenEmpty);
}

/** May be empty. People leave out "https://". Any other scheme is refused, since others will tap it. */
export const webAddress = text(300)
  .overwrite((typed) => (!typed || /^[a-z][a-z\d+-]*:/i.test(typed) ? typed : `https://${typed}`))
  .refine((url) => !url || z.httpUrl().safeParse(url).success, tError('Check this web address.'));

export const queryNumber = z.coerce.number<number>();
export const queryCityId = queryNumber.pipe(cityId);
export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A comma-separated list in a query string. */
export function queryList<Item extends z.ZodType>(
  item: Item,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess((value) => String(value).split(','), z.array(item).max(100)) as z.ZodType<
    z.output<Item>[],
    z.input<Item>[]
  >;
}

/** Changes whenever something that a form can edit does. */
export const editVersion = z.int32();
/** The `editVersion` that a form was filled from. With it, an edit can't undo a newer one. */
export const seenVersion = editVersion.optional();

export const done = z.object({ done: z.literal(true) });
export const DONE = { done: true } as const;

/** A badge stops counting here, and shows "99+". */
export const HIGHEST_BADGE = 100;

export const PAGE_SIZE = 30;
export const pageQuery = z.object({ cursor: text(1000).optional() });

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page, or null on the last. */
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: appText.nullable() });
}

/** Someone as others see them. Without an id there is no profile to open: a guest or a former user. */
export const person = z.object({
  id: id.nullable(),
  name: playerName,
  photoId: photosOf('profile', id.nullable()),
});
export type Person = z.infer<typeof person>;

/** A court as a match, an invite or an event names it. */
export const courtRef = z.object({ id, name: courtName });
export type CourtRef = z.infer<typeof courtRef>;
