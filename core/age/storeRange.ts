import { ADULT_AGE, YOUNGEST_AGE } from '.';

/** What an app store says of its account holder's age. Both ends count; null is an open end. */
export interface AgeRange {
  lowerBound: number | null;
  upperBound: number | null;
}

/** The answer of someone who chose not to share. */
export const UNDISCLOSED: AgeRange = { lowerBound: null, upperBound: null };

/** Whether the whole range lies on the other side of 13 or of 18 from this age. */
export function contradictsAge({ lowerBound, upperBound }: AgeRange, age: number): boolean {
  return [YOUNGEST_AGE, ADULT_AGE].some((line) =>
    age >= line ? (upperBound ?? Infinity) < line : (lowerBound ?? 0) >= line,
  );
}
