/** When to say a warning aloud: not for fetching a ball, and less and less often. */
import type { Trouble } from './trouble';

const LASTED_MS = 5000;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 240_000;

/** Takes the trouble at each check, and says whether to speak of it now. */
export function warningPace(): (trouble: Trouble | null, now: number) => boolean {
  let spell: { trouble: Trouble | null; since: number } | undefined;
  const said: Partial<Record<Trouble, { t: number; waitMs: number }>> = {};

  return (trouble, now) => {
    if (spell?.trouble !== trouble) spell = { trouble, since: now };
    if (!trouble || now - spell.since < LASTED_MS) return false;
    const last = said[trouble];
    if (last && now - last.t < last.waitMs) return false;
    const waitMs = last ? Math.min(2 * last.waitMs, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
    said[trouble] = { t: now, waitMs };
    return true;
  };
}
