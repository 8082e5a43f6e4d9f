import { Random } from 'random';

/** Seeded, so that every machine gets the same demo. */
export const chance = new Random('letcord');
