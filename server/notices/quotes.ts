/** Users' text in a notice is kept apart from its wording, so that it passes the gate on reading. */
import { id } from '@core/api/fields';
import { courtLabel, courtName, groupName, quotedEventName } from '@core/api/texts';
import { firstName } from '@core/text';
import { sql } from 'drizzle-orm';
import { lowerFirst, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';

const quoted = (name: z.ZodString) => z.object({ id, name }).optional();

/** What "{event}" and the like stand for in a wording. */
const quotedNames = z.object({
  event: z.object({ id, organiserId: id, name: quotedEventName }).optional(),
  court: quoted(courtName),
  group: quoted(groupName),
  /** With its event's id. */
  fixtureCourt: quoted(courtLabel()),
});
export const quotesSchema = quotedNames.extend({
  /** The players whom "{others}" stands for. Their first names are looked up on reading. */
  others: z.array(id).optional(),
});
export type Quotes = z.infer<typeof quotesSchema>;
type QuotedName = keyof typeof quotedNames.shape;

const MARKS = new RegExp(`(, )?\\{(${Object.keys(quotedNames.shape).join('|')})\\}`, 'g');

// The app fills in "{name}" and "{when}" afterwards, so no quote may look like either.
const withoutMarks = (text: string): string => text.replace(/\{(\w+)\}/g, '($1)');

const inWords = new Intl.ListFormat('en-GB');

export function fillOthers(wording: string, names: string[]): string {
  return wording.replace(
    '{others}',
    () => withoutMarks(inWords.format(names.map(firstName))) || 'someone',
  );
}

/** A quote of which nothing is left takes the comma before it along. */
export function fillQuotes(wording: string, stored: Quotes, readable: Quotes): string {
  const filled = wording.replace(MARKS, (_, comma = '', key: QuotedName) => {
    const name = readable[key]?.name;
    if (!name) return '';
    const text = withoutMarks(name);
    return comma + (name === stored[key]?.name || comma ? text : lowerFirst(text));
  });
  return upperFirst(filled);
}

/** Puts a stand-in wherever a notice quotes something that an operator removed. */
export async function replaceQuotes(
  { db }: Context,
  key: QuotedName,
  removed: { id: string; name: string },
): Promise<void> {
  await db.execute(sql`update notices set quotes = jsonb_set(quotes, array[${key}, 'name'], to_jsonb(${removed.name}::text))
    where quotes <> '{}' and quotes @> ${JSON.stringify({ [key]: { id: removed.id } })}`);
}
