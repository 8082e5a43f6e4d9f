/** Who gets a free place of an open match. */
import { Refusal } from '../api/errors';
import { t } from '../language';
import type { Gender } from '../profile';
import { stillIn, type Answer, type GenderRule } from './status';

interface Gendered {
  gender: Gender | null;
}

export interface Places {
  places: number;
  placesLeft: number;
  genderRule: GenderRule;
}

/** Why someone whose profile states this gender can't play at all, or null. */
export function genderRefusal(rule: GenderRule, gender: Gender | null): Refusal | null {
  if (rule === 'women' && gender !== 'woman') {
    const reason = t('This match is for players whose profile says that they are a woman.');
    return new Refusal('forbidden', reason, 'genderRule');
  }
  return rule === 'mixed' && !gender
    ? new Refusal(
        'forbidden',
        t('A mixed match is for players whose profile states a gender.'),
        'genderRule',
      )
    : null;
}

/** In a mixed match no gender takes more than half of the places, rounded up. */
export function hasRoomFor(
  { places, placesLeft, genderRule }: Places,
  holders: readonly Gendered[],
  { gender }: Gendered,
): boolean {
  const alike = holders.filter((holder) => holder.gender === gender);
  return placesLeft > 0 && (genderRule !== 'mixed' || alike.length < places / 2);
}

/** Whether a match could have come to have these players under its rule and size. */
export function fitsGenderRule(
  { places, genderRule }: Places,
  players: readonly (Gendered & { answer: Answer })[],
): boolean {
  const holders = stillIn(players);
  return (
    players.every(({ gender }) => !genderRefusal(genderRule, gender)) &&
    nextInLine({ places, placesLeft: places, genderRule }, [], holders).length === holders.length
  );
}

/** Those of a waiting list who get the free places: the first for whom there is room. */
export function nextInLine<Player extends Gendered>(
  game: Places,
  holders: readonly Gendered[],
  queue: readonly Player[],
): Player[] {
  const chosen: Player[] = [];
  for (const player of queue) {
    const rest = { ...game, placesLeft: game.placesLeft - chosen.length };
    if (hasRoomFor(rest, [...holders, ...chosen], player)) chosen.push(player);
  }
  return chosen;
}
