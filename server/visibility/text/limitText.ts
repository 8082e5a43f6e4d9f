/** The one gate that users' text passes on its way out: in answers, notices, mail, exports and pages. */
import type { Pool } from '@core/age';
import { STAND_INS, type LimitedText } from '@core/api/texts';
import { t } from '@core/language';
import { dottedInitials } from '@core/text';
import { eq, or, sql } from 'drizzle-orm';
import { groupBy, mapValues, once, uniq } from 'es-toolkit';
import type { z } from 'zod';
import { compiled } from '../../compiled';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { blocks } from '../tables';
import { limitedAuthorsOf, type Author } from './authors';
import { findTexts, limitsText, type FoundText } from './findTexts';
import { maskContacts } from './maskContacts';
import { holdsRemovedName, wordRemovedNames } from './removedNames';

export interface Reader {
  id: string | null;
  pool: Pool;
  city: { country: string };
  /** Where it was read just now. */
  hasBlocks?: boolean;
}

/** A page needs no sign-in, so it is written for the youngest pool that may come by its link. */
export function pageReader(
  viewer: Pick<Reader, 'id' | 'hasBlocks'> | null,
  pool: Pool,
  country: string,
): Reader {
  return { id: viewer?.id ?? null, hasBlocks: viewer?.hasBlocks, pool, city: { country } };
}

const blocksQuery = preparedOnce((db) =>
  db
    .select()
    .from(blocks)
    .where(
      or(eq(blocks.blockerId, sql.placeholder('id')), eq(blocks.blockedId, sql.placeholder('id'))),
    )
    .prepare('blocks_of_reader'),
);

/** Whichever of the two made them. */
export function blocksOf({ db }: Context, userId: string): Promise<(typeof blocks.$inferSelect)[]> {
  return blocksQuery(db).execute({ id: userId });
}

const COURT_NUMBER = /(?<![\p{L}\d])\d{1,2}(?![^\p{L}]*\d|\p{L})|(?<=^|^\S+ )[A-Z]$/u;

/** All that a youth reads of a fixture's court: "Court 2", or nothing if it has no number. */
export function courtByNumber(name: string): string {
  return name.match(COURT_NUMBER)?.map((number) => t('Court {number}', { number }))[0] ?? '';
}

/** What stands for text that the reader may not have: picked values and initials only. */
function standInFor(rule: Exclude<LimitedText, { kind: 'photos' }>, value: unknown): unknown {
  if (typeof value !== 'string') return null;
  switch (rule.kind) {
    case 'prose':
      return '';
    case 'name':
      return rule.of ? STAND_INS[rule.of] : '';
    case 'guestName':
      return dottedInitials(value) || t('Guest');
    case 'courtLabel':
      return courtByNumber(value);
  }
}

interface Options {
  /** It is sent to this reader alone, as a notice is, so a youth gets no adult's names either. */
  isAimed?: boolean;
}

type Written = FoundText & { rule: LimitedText; id: string };

/** The texts that someone across a block or the youth line may have written. */
async function withLimitedAuthors(
  ctx: Context,
  reader: Reader,
  found: FoundText[],
): Promise<{ text: Written; authors: Author[] }[]> {
  const written = found.filter((text): text is Written => text.id !== null);
  const things = mapValues(
    groupBy(written, ({ rule }) => rule.writtenIn),
    (texts) => uniq(texts.map(({ id }) => id)),
  );
  const authorsOf = await limitedAuthorsOf(ctx, reader, things);
  return written
    .map((text) => ({ text, authors: authorsOf(text.rule.writtenIn, text.id) }))
    .filter(({ authors }) => authors.length > 0);
}

/** The value as this reader may have it, by the rules in its schema. The one passed in is never changed. */
export async function limitText<Value>(
  ctx: Context,
  reader: Reader,
  schema: z.ZodType<Value>,
  value: NoInfer<Value>,
  { isAimed = false }: Options = {},
): Promise<Value> {
  if (!limitsText(schema)) return value;
  const isYouth = reader.pool === 'youth';
  const loadBlocks = once(async () =>
    reader.id && reader.hasBlocks !== false ? blocksOf(ctx, reader.id) : [],
  );
  const isLimited = isYouth || reader.hasBlocks || (await loadBlocks()).length > 0;
  if (!isLimited && !holdsRemovedName(value)) return value;

  const copy = compiled(schema).parse(value) as Value;
  const found = findTexts(schema, copy);
  const limited = isLimited ? await withLimitedAuthors(ctx, reader, found) : [];
  const ownBlocks = limited.length > 0 ? await loadBlocks() : [];
  const blocksWith = groupBy(ownBlocks, ({ blockerId, blockedId }) =>
    blockerId === reader.id ? blockedId : blockerId,
  );

  function readable({ rule, holder, key }: Written, authors: Author[]): unknown {
    // What has outlived its source may be anyone's.
    const between = authors.flatMap(({ id }) => (id ? (blocksWith[id] ?? []) : ownBlocks));
    const isKnown = (one: string): boolean =>
      between.every(({ knownNames }) => knownNames.includes(one));
    const text = holder[key] as string;
    if (rule.kind === 'photos') {
      if (Array.isArray(text)) return text.filter(isKnown);
      return isKnown(text) ? text : null;
    }
    const isName = rule.kind === 'name';
    if (between.length > 0 && !(isName && isKnown(text))) return standInFor(rule, text);
    if (!isYouth || authors.every(({ pool }) => pool === 'youth')) return text;
    return isName && !isAimed ? maskContacts(text, reader.city.country) : standInFor(rule, text);
  }

  for (const { text, authors } of limited) text.holder[text.key] = readable(text, authors);
  wordRemovedNames(found);
  for (const { rule, holder, key } of found) {
    if (rule.kind === 'derived') holder[key] = rule.from(holder as never);
  }
  return copy;
}
