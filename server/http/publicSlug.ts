import { randomBytes } from 'node:crypto';

const SLUG_BYTES = 10;

/** The secret part of a public link. It lasts while the link is on, and never comes back. */
export function publicSlugFor(
  { publicSlug }: { publicSlug: string | null },
  isOn: boolean,
): string | null {
  return isOn ? (publicSlug ?? randomBytes(SLUG_BYTES).toString('hex')) : null;
}
