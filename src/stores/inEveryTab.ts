/** A phone runs one copy of the app, so there is nobody else to tell. */
export function inEveryTab<Input>(
  _name: string,
  change: (input: Input) => void,
): (input: Input) => void {
  return change;
}
