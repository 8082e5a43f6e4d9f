import { sum } from 'es-toolkit/math';

/** Rounds the parts of a score so that they add up to the rounded score. The nearest go up. */
export function wholePoints(parts: number[], score: number): number[] {
  const spare = Math.round(score) - sum(parts.map(Math.floor));
  const raised = [...parts.keys()].sort((a, b) => (parts[b] % 1) - (parts[a] % 1)).slice(0, spare);
  return parts.map((points, index) => Math.floor(points) + Number(raised.includes(index)));
}
