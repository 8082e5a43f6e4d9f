/** How much a player's matches leave unknown about their level. */

export const SELF_RATING_UNCERTAINTY = 0.7;
/** Matches with one person fix only the gap to that person, whose own level is this unsure. */
const OTHERS_UNCERTAINTY = 0.6;

/** What a player's matches tell, by partner (none in singles) and then by opponent. */
export type Meetings = Map<string | undefined, Map<string, number>>;

const throughOnePerson = (information: number): number =>
  information / (1 + information * OTHERS_UNCERTAINTY ** 2);

export function addMeeting(
  meetings: Meetings,
  partner: string | undefined,
  opponents: string[],
  information: number,
): void {
  if (!meetings.has(partner)) meetings.set(partner, new Map());
  const met = meetings.get(partner)!;
  for (const id of opponents) met.set(id, (met.get(id) ?? 0) + information / opponents.length);
}

/** `uncertainty` is a standard deviation, in levels. */
export function uncertaintyAfter(meetings: Meetings): { uncertainty: number; opponents: number } {
  const opponents = new Set<string>();
  let known = SELF_RATING_UNCERTAINTY ** -2;
  for (const [partner, met] of meetings) {
    let ofSide = 0;
    for (const [id, information] of met) {
      opponents.add(id);
      ofSide += throughOnePerson(information);
    }
    known += partner === undefined ? ofSide : throughOnePerson(ofSide);
  }
  return { uncertainty: known ** -0.5, opponents: opponents.size };
}
