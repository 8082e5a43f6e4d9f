/** What each phone's widget provides; the files beside this one are the two systems' own. */
import type { TimedCard } from './cards';

/** Hands over every card to come, each with the instant from which it shows. */
export function showCards(cards: TimedCard[]): Promise<void>;

/** Draws the card that is due, from those handed over last. */
export function redraw(): Promise<void>;
