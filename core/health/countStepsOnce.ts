import { sumBy } from 'es-toolkit/math';
import { gapsIn, joinSpans, lengthOf, overlapOf, type Span } from './spans';

export interface StepSample extends Span {
  steps: number;
}

/** Takes each sample's steps as spread evenly over its time. */
export function stepsDuring(span: Span, samples: StepSample[]): number {
  return sumBy(samples, (sample) => (sample.steps * overlapOf(sample, span)) / lengthOf(sample));
}

const finestFirst = (a: StepSample, b: StepSample): number =>
  lengthOf(a) - lengthOf(b) || b.steps - a.steps || a.start - b.start;

function withoutRepeats(overlapping: StepSample[]): StepSample[] {
  const counted: StepSample[] = [];
  for (const sample of overlapping.sort(finestFirst)) {
    const alongside = counted.filter((other) => overlapOf(other, sample) > 0);
    const unseen = sample.steps - stepsDuring(sample, alongside);
    if (unseen <= 0) continue;
    const gaps = gapsIn(sample, alongside);
    const room = gaps.length > 0 ? gaps : [sample];
    const pace = unseen / sumBy(room, lengthOf);
    counted.push(...room.map((span) => ({ ...span, steps: pace * lengthOf(span) })));
  }
  return counted;
}

/**
 * A watch and a phone both count the same walk. Shorter samples are believed first, and a longer
 * one adds only the steps that they haven't explained, in the time that they leave free.
 */
export function countStepsOnce(samples: StepSample[]): StepSample[] {
  // Steps typed in by hand start and end at one instant.
  const lasting = samples.map((sample) => ({
    ...sample,
    end: Math.max(sample.end, sample.start + 1),
  }));
  return joinSpans(lasting).flatMap(({ parts }) => withoutRepeats(parts));
}
