import type { Writes } from './repeater';

const files = import.meta.glob<Record<string, Writes>>('./areas/*.ts', { eager: true });

export const ALL_WRITES: [string, Writes][] = Object.values(files).flatMap(Object.entries);
