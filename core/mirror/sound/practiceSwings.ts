/** Tells a practice swing by its silence, but only from a microphone that is hearing this player's hits. */
import { minBy } from 'es-toolkit/array';
import type { Stroke } from '../strokes';
import type { Hearing } from './hearing';
import type { Impact } from './impacts';

/** Generous, since a swing's time can be some way off. */
const REACH_MS = 400;
const HITS_TO_TRUST = 3;
/** Of the latest swings, more than this share in silence means that hits are being missed. */
const MOST_SILENT_SHARE = 0.25;
const SWINGS_REMEMBERED = 20;
/** So many silent swings in a row are taken for play that the microphone has stopped hearing. */
const SILENT_SWINGS_TO_DOUBT = 3;

/** Passes on each swing that met a ball, or may have, in order. A call says whether it did. */
export function withoutPracticeSwings(
  hearing: Hearing,
  onStroke: (stroke: Stroke) => void,
): (swing: Stroke) => boolean {
  /** The sound of each of the latest swings, if it made one. */
  let sounds: (Impact | undefined)[] = [];
  let withheld: Stroke[] = [];

  function wouldHearHitAt(t: number): boolean {
    const hits = sounds.filter((sound) => sound !== undefined);
    const judged = sounds.length - withheld.length;
    if (hits.length < HITS_TO_TRUST || hits.length < (1 - MOST_SILENT_SHARE) * judged) return false;
    return hearing.wouldHear(
      minBy(hits.slice(-HITS_TO_TRUST), ({ power }) => power)!,
      t,
      REACH_MS,
    );
  }

  return (swing) => {
    const impact = hearing.impactNear(swing.t, REACH_MS);
    // A volley can be too soft to hear from behind the baseline.
    const isPractice = !impact && swing.type !== 'volley' && wouldHearHitAt(swing.t);
    sounds = [...sounds, impact].slice(-SWINGS_REMEMBERED);
    if (!isPractice) {
      withheld = [];
      onStroke(swing);
    } else if (withheld.push(swing) === SILENT_SWINGS_TO_DOUBT) {
      for (const stroke of withheld) onStroke(stroke);
      withheld = [];
      sounds = [];
    }
    return withheld.length === 0;
  };
}
