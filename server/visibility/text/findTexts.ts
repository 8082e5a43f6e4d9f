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

function locate(declared: FoundText['rule'], holders: Holder[], key: string): FoundText {
  const [holder, ...outer] = holders;
  if (declared.kind === 'derived') return { rule: declared, holder, key, id: null };
  const isGuest = declared.kind === 'guestName' && holder.isGuest;
  const rule =
    declared.kind === 'guestName' && !isGuest
      ? (textRules.get(playerName) as LimitedText)
      : declared;
  const { idKey = 'id' } = rule;
  // A guest's own id names no author.
  const owner = (isGuest && idKey === 'id' ? outer : holders).find((around) => idKey in around);
  if (!owner) throw new Error(`No "${idKey}" says who wrote "${key}"`);
  return { rule, holder, key, id: owner[idKey] as string | null };
}

/** `holders` are the objects around the value, the nearest first. */
function findAt(schema: Schema, holders: Holder[], key: string): FoundText[] {
  const value = holders[0][key] as Holder;
  if (!value) return [];
  const rule = textRules.get(schema);
  if (rule) return rule.kind === 'open' ? [] : [locate(rule, holders, key)];
  const isUnion = schema._zod.def.type === 'union';
  return limitedParts(schema).flatMap(([inner, part]) => {
    if (inner === null)
      return isUnion && !z.safeParse(part, value).success ? [] : findAt(part, holders, key);
    const keys = inner === '*' ? Object.keys(value) : [inner];
    return keys.flatMap((each) => findAt(part, [value, ...holders], each));
  });
}

export function findTexts(schema: Schema, value: unknown): FoundText[] {
  return findAt(schema, [{ value }], 'value');
}
