import { chunk } from 'es-toolkit/array';

/** As few groups as keep each within the size, with the seeds snaked. The larger groups come first. */
export function splitIntoGroups(ids: string[], groupSize: number): string[][] {
  const groups = Array.from({ length: Math.ceil(ids.length / groupSize) }, (): string[] => []);
  chunk(ids, groups.length || 1).forEach((seeds, row) => {
    const snaked = row % 2 === 0 ? seeds : seeds.reverse();
    snaked.forEach((id, group) => groups[group].push(id));
  });
  return groups;
}
