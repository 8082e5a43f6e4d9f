/** Notices about an event, its draw and its fixtures. */
import { t } from '@core/language';
import type { Day } from '@core/time';
import { writeDayAndMonth } from '../../http/pageDates';
import type { Names } from '../names';

export const TOURNAMENT_NOTICES = {
  eventMoved: ({ event }: Names<'event'>): string =>
    t('{event} has a new date, time or venue.', { event }),
  eventFeeChanged: ({ event }: Names<'event'>): string =>
    t('{event} has a new entry fee.', { event }),
  eventFormatChanged: ({ event }: Names<'event'>): string =>
    t('{event} has a new format.', { event }),
  eventCutShort: ({ event }: Names<'event'>): string => t('{event} was ended early.', { event }),
  eventEnded: ({ event }: Names<'event'>): string => t('{event} has ended.', { event }),
  eventResumed: ({ event }: Names<'event'>): string => t('{event} goes on after all.', { event }),
  eventLostOrganiser: ({ event }: Names<'event'>): string =>
    t('{event} has ended, because its organiser left Letcord.', { event }),
  eventCalledOff: ({ event }: Names<'event'>): string => t('{event} was called off.', { event }),
  drawMade: ({ event }: Names<'event'>): string => t('The draw for {event} is out.', { event }),
  drawnWithoutRequest: ({ event }: Names<'event'>): string =>
    t('The draw for {event} was made without you, because your request wasn’t answered.', {
      event,
    }),
  drawnWithoutAgreement: ({ event }: Names<'event'>): string =>
    t('The draw for {event} was made without you, because not everyone in your entry had agreed.', {
      event,
    }),
  drawUndone: ({ event }: Names<'event'>): string =>
    t('The draw for {event} was taken back, with its courts and times.', { event }),
  bracketChanged: ({ event }: Names<'event'>): string =>
    t('The bracket of {event} has changed for you.', { event }),
  movedUpToKnockout: ({ event }: Names<'event'>): string =>
    t('After a withdrawal, you go through to the knockout of {event}.', { event }),
  walkoverWon: ({ event }: Names<'event'>): string =>
    t('You have a walkover in {event}, so that match won’t be played.', { event }),
  walkoverLost: ({ event }: Names<'event'>): string =>
    t('A match of yours in {event} was entered as one that you didn’t turn up for.', { event }),
  walkoverUndone: ({ event }: Names<'event'>): string =>
    t('A walkover in {event} was taken back, so your match is on again.', { event }),
  roundMoved: ({ event }: Names<'event'>, { round }: { round: number }): string =>
    t('Round {round} of {event} has a new date.', { round, event }),
  roundStarted: (
    { event }: Names<'event'>,
    { round, lastDay }: { round: number; lastDay: Day },
  ): string =>
    t('Round {round} of {event} has started. Play the matches of your box by {day}.', {
      round,
      event,
      day: writeDayAndMonth(lastDay),
    }),
  roundStartedWithout: ({ event }: Names<'event'>): string =>
    t('A new round of {event} has started without you. Ask the organiser to come back.', { event }),
  roundUndone: ({ event }: Names<'event'>, { round }: { round: number }): string =>
    t('Round {round} of {event} was taken back.', { round, event }),
  roundOver: ({ event }: Names<'event'>, { round }: { round: number }): string =>
    t('Round {round} of {event} is past its last day. You can start the next.', { round, event }),
  matchesToPlay: (
    { event }: Names<'event'>,
    { count, lastDay }: { count: number; lastDay: Day },
  ): string =>
    t('You have {count, plural, one {# match} other {# matches}} to play in {event} by {day}.', {
      count,
      event,
      day: writeDayAndMonth(lastDay),
    }),
  fixtureBooked: ({
    event,
    when,
    fixtureCourt: court,
  }: Names<'event' | 'when' | 'fixtureCourt'>): string =>
    court
      ? t('Your match in {event}: {when}, {court}.', { event, when, court })
      : t('Your match in {event}: {when}.', { event, when }),
  fixturesBooked: (
    { event, when }: Names<'event' | 'when'>,
    { count }: { count: number },
  ): string =>
    t('{count} of your matches in {event} have a new time or court. The first: {when}.', {
      count,
      event,
      when,
    }),
  fixtureUntimed: ({ event, fixtureCourt: court }: Names<'event' | 'fixtureCourt'>): string =>
    court
      ? t('Your match in {event}: no time yet, {court}.', { event, court })
      : t('Your match in {event}: no time yet.', { event }),
  fixtureRedated: ({ event, fixtureCourt: court }: Names<'event' | 'fixtureCourt'>): string =>
    court
      ? t('Your match in {event}: a new date, and no time yet, {court}.', { event, court })
      : t('Your match in {event}: a new date, and no time yet.', { event }),
  fixtureComing: ({ event, when }: Names<'event' | 'when'>): string =>
    t('Your match in {event} is coming up: {when}.', { event, when }),
  fixturePlanCalledOff: ({ event, when }: Names<'event' | 'when'>): string =>
    t('After a change in {event}, the match that you planned for {when} is off.', { event, when }),
};
