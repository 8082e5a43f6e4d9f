/** Notices about an open match's regulars, requests, waiting list and host. */
import { t } from '@core/language';
import type { Names } from '../names';

export const GAME_NOTICES = {
  regularAsked: ({ when }: Names<'when'>): string =>
    t('In or out? Your weekly game is on {when}.', { when }),
  madeRegular: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} made you a regular of their weekly game. The next is on {when}.', { name, when }),
  noLongerRegular: ({ name }: Names<'name'>): string =>
    t('You are no longer a regular of the weekly game that {name} hosts.', { name }),
  regularLeft: ({ name }: Names<'name'>): string =>
    t('{name} is no longer a regular of your weekly game.', { name }),
  waitingListServed: ({ when }: Names<'when'>): string =>
    t('A place came free: you’re in for the game on {when}.', { when }),
  weekSkipped: ({ name, when }: Names<'name' | 'when'>): string =>
    t('There is no game on {when}: {name} skipped that week.', { name, when }),
  weekRestored: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} put the game on {when} back on.', { name, when }),
  regularAskedAfterAll: ({ when }: Names<'when'>): string =>
    t('The game on {when} is on after all. In or out?', { when }),
  markedOut: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} marked you as out for the game on {when}.', { name, when }),
  weeklyGameEnded: ({ when }: Names<'when'>): string =>
    t('Your weekly game doesn’t repeat after {when}.', { when }),
  gameJoinRequested: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} asks to join your game on {when}.', { name, when }),
  gameJoinApproved: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} said yes: you’re in for the game on {when}.', { name, when }),
  gameJoinQueued: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} said yes: you’re on the waiting list for the game on {when}.', { name, when }),
  gameJoinDeclined: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} declined your request to join the game on {when}.', { name, when }),
  removedFromGame: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} took you out of the game on {when}.', { name, when }),
  madeGameHost: ({ when }: Names<'when'>): string =>
    t('You now host the game on {when}.', { when }),
  gameHostChanged: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} now hosts the game on {when}.', { name, when }),
};
