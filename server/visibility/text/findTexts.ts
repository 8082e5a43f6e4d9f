/** Finds the text that a schema limits, in a value of that schema. */
import { playerName, textRules, type LimitedText, type TextRule } from '@core/api/texts';
import { memoize } from 'es-toolkit';
import { z } from 'zod';

type Schema = z.core.$ZodType;
export type Holder = Record<string, unknown>;

export interface FoundText {
  rule: Exclude<TextRule, { kind: 'open' }>;
  holder: Holder;
  key: string;
  /** Of the thing that it was written in. */
  id: string | null;
}

/** The schemas inside one, each with the key that leads to it; `*` is every key, and null none. */
function partsOf(schema: Schema): [key: string | null, part: Schema][] {
  const { def } = (schema as z.core.$ZodTypes)._zod;
  if (def.type === 'object') return Object.entries(def.shape);
  if (def.type === 'array') return [['*', def.element]];
  if (def.type === 'record') return [['*', def.valueType]];
  if (def.type === 'tuple') return Object.entries(def.items);
  if (def.type === 'union') return def.options.map((option) => [null, option]);
  if (def.type === 'intersection') return [def.left, def.right].map((side) => [null, side]);
  if (def.type === 'pipe') return [[null, def.out]];
  return 'innerType' in def ? [[null, def.innerType]] : [];
}

/** The paths of the strings that have neither a format nor a rule. */
export function undeclaredTexts(schema: Schema, path: string = ''): string[] {
  if (textRules.has(schema)) return [];
  const { def } = schema._zod;
  if (['string', 'any', 'unknown', 'lazy'].includes(def.type)) return 'format' in def ? [] : [path];
  return partsOf(schema).flatMap(([key, part]) =>
    undeclaredTexts(part, key === null ? path : `${path}.${key}`),
  );
}

const limitedParts = memoize((schema: Schema) =>
  partsOf(schema).filter(([, part]) => limitsText(part)),
);

export function limitsText(schema: Schema): boolean {
  const rule = textRules.get(schema);
  return rule ? rule.kind !== 'open' : limitedParts(schema).length > 0;
}

/** The object that holds a value, and those around it. */
interface Place {
  holder: Holder;
  outer?: Place;
}

function locate(declared: FoundText['rule'], place: Place, key: string): FoundText {
  const { holder, outer } = place;
  if (declared.kind === 'derived') return { rule: declared, holder, key, id: null };
  const isGuest = declared.kind === 'guestName' && holder.isGuest;
  const rule =
    declared.kind === 'guestName' && !isGuest
      ? (textRules.get(playerName) as LimitedText)
      : declared;
  const { idKey = 'id' } = rule;
  // A guest's own id names no author.
  let owner = isGuest && idKey === 'id' ? outer : place;
  while (owner && !(idKey in owner.holder)) owner = owner.outer;
  if (!owner) throw new Error(`No "${idKey}" says who wrote "${key}"`);
  return { rule, holder, key, id: owner.holder[idKey] as string | null };
}

export function findTexts(whole: Schema, answer: unknown): FoundText[] {
  const found: FoundText[] = [];

  function visit(schema: Schema, place: Place, key: string): void {
    const value = place.holder[key] as Holder;
    if (!value) return;
    const rule = textRules.get(schema);
    if (rule) {
      if (rule.kind !== 'open') found.push(locate(rule, place, key));
      return;
    }
    const inside = { holder: value, outer: place };
    for (const [inner, part] of limitedParts(schema)) {
      if (inner === '*') for (const each of Object.keys(value)) visit(part, inside, each);
      else if (inner !== null) visit(part, inside, inner);
      else if (schema._zod.def.type !== 'union' || z.safeParse(part, value).success)
        visit(part, place, key);
    }
  }

  visit(whole, { holder: { answer } }, 'answer');
  return found;
}
