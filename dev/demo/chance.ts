import { Random } from 'random';

const SEED = 'letcord';

/** Seeded, so that every machine gets the same demo. */
export const chance = new Random(SEED);

/** So that a process's second demo is the same as its first. */
export function rewindChance(): void {
  chance.use(SEED);
}
