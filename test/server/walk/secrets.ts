import type { World } from './world';

/** What must never reach this outsider, in an answer or on a socket. */
export function secretsFrom(world: World, who: string): string[] {
  const { owner, partner, child, childFriend, ward, outsiders } = world;
  const contactDetails = [owner, partner, child, childFriend, child.guardian].flatMap(
    ({ email, birthDate }) => [email, birthDate],
  );
  const outOfSight = [
    outsiders.pendingYouth,
    outsiders.revokedYouth,
    outsiders.suspended,
    outsiders.deleted,
    ...(who === 'youth' ? [] : [child, childFriend, outsiders.youth]),
    ...(who === 'youth' || who === 'guardian' ? [] : [ward]),
  ];
  const identities = outOfSight
    .filter((user) => user !== outsiders[who])
    .flatMap(({ id, name, photoId }) => [id, name.split(' ')[0], photoId]);
  return [...contactDetails, ...identities].filter(Boolean);
}
