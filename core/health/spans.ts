import { sumBy } from 'es-toolkit/math';

/** A period of time, in milliseconds since 1970. */
export interface Span {
  start: number;
  end: number;
}

export const lengthOf = ({ start, end }: Span): number => end - start;

export function overlapOf(a: Span, b: Span): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

/** Joins spans that overlap, or lie less than `gap` apart, into runs in order of time. */
export function joinSpans<Part extends Span>(
  spans: Part[],
  gap: number = 0,
): (Span & { parts: Part[] })[] {
  const runs: (Span & { parts: Part[] })[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const run = runs.at(-1);
    if (run && span.start < run.end + gap) {
      run.end = Math.max(run.end, span.end);
      run.parts.push(span);
    } else {
      runs.push({ start: span.start, end: span.end, parts: [span] });
    }
  }
  return runs;
}

/** The whole minutes that at least one of the spans covers. */
export function minutesCovered(spans: Span[]): number {
  return Math.round(sumBy(joinSpans(spans), lengthOf) / 60_000);
}

/** What is left of a span once the others, which all overlap it, are taken out. */
export function gapsIn(span: Span, others: Span[]): Span[] {
  const runs = joinSpans(others);
  return [span.start, ...runs.map(({ end }) => end)]
    .map((start, index) => ({ start, end: runs[index]?.start ?? span.end }))
    .filter((gap) => lengthOf(gap) > 0);
}
