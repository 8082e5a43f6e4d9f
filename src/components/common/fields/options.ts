import type { Icon } from '../SvgIcon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Icon;
}

/** Turns a table of names, such as `SPORT_NAMES`, into choices: all of them, or only those given. */
export function optionsFrom<Value extends string>(
  names: Record<Value, string>,
  only: readonly NoInfer<Value>[] = Object.keys(names) as Value[],
): Option<Value>[] {
  return only.map((value) => ({ value, label: names[value] }));
}

/** The option that an address names, or else the first. */
export function chosenOption<Value>(options: readonly Option<Value>[], named: unknown): Value {
  return (options.find(({ value }) => value === named) ?? options[0]).value;
}
