/** Users' text in a notice is kept apart from its wording, so that it passes the gate on reading. */
import { id } from '@core/api/fields';
import { courtLabel, courtName, eventName, groupName } from '@core/api/texts';
import { sql } from 'drizzle-orm';
import { lowerFirst, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';

const quoted = (name: z.ZodString) => z.object({ id, name }).optional();

/** What "{event}" and the like stand for in a wording. */
export const quotesSchema = z.object({
  event: quoted(eventName),
  court: quoted(courtName),
  group: quoted(groupName),
  /** With its event's id. */
  fixtureCourt: quoted(courtLabel()),
});
export type Quotes = z.infer<typeof quotesSchema>;

const MARKS = new RegExp(`(, )?\\{(${Object.keys(quotesSchema.shape).join('|')})\\}`, 'g');

/** A quote of which nothing is left takes the comma before it along. */
export function fillQuotes(wording: string, stored: Quotes, readable: Quotes): string {
  const filled = wording.replace(MARKS, (_, comma = '', key: keyof Quotes) => {
    const name = readable[key]?.name;
    if (!name) return '';
    // The app fills in "{name}" and "{when}" afterwards, so no quote may look like either.
    const text = name.replace(/\{(\w+)\}/g, '($1)');
    return comma + (name === stored[key]?.name ? text : lowerFirst(text));
  });
  return upperFirst(filled);
}

/** Puts a stand-in wherever a notice quotes something that an operator removed. */
export async function replaceQuotes(
  { db }: Context,
  key: keyof Quotes,
  removed: { id: string; name: string },
): Promise<void> {
  await db.execute(sql`update notices set quotes = quotes || ${JSON.stringify({ [key]: removed })}
    where quotes <> '{}' and quotes @> ${JSON.stringify({ [key]: { id: removed.id } })}`);
}
