import { Random } from 'random';

/** Hiss and loud wind, with a ring at each hit. Times are in milliseconds. */
export function courtSound(sampleRate: number, hits: number[], length = 3000) {
  const noise = new Random(1);
  return Float32Array.from({ length: (length * sampleRate) / 1000 }, (_, index) => {
    const ms = (1000 * index) / sampleRate;
    const since = ms - (hits.findLast((hit) => hit <= ms) ?? -1000);
    return (
      noise.float(-0.003, 0.003) +
      0.2 * Math.sin(ms / 5) +
      0.3 * Math.exp(-since / 6) * Math.sin(9 * since)
    );
  });
}
