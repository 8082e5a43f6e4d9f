/** Notices about an event's entries. */
import { t } from '@core/language';
import type { Names } from '../names';

export const ENTRY_NOTICES = {
  entryInvited: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} invited you to play in {event}.', { name, event }),
  entryRequested: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} asked to join {event}.', { name, event }),
  childEntryRequested: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} asked to enter their child in {event}.', { name, event }),
  entryAgreed: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} agreed to play in {event}.', { name, event }),
  entryAccepted: ({ event }: Names<'event'>): string =>
    t('Your entry to {event} was accepted.', { event }),
  entryDeclined: ({ event }: Names<'event'>): string =>
    t('Your entry to {event} was declined.', { event }),
  entryRemoved: ({ event }: Names<'event'>): string =>
    t('Your entry to {event} was removed.', { event }),
  entryWithdrawn: ({ event }: Names<'event'>): string =>
    t('Your entry was withdrawn from {event}.', { event }),
  entryReinstated: ({ event }: Names<'event'>): string =>
    t('Your entry was put back in {event}.', { event }),
  entrantLeft: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} left {event}.', { name, event }),
  childEntrantLeft: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name}’s child left {event}.', { name, event }),
  unnamedEntrantLeft: ({ event }: Names<'event'>): string =>
    t('An entrant left {event}.', { event }),
  entrantDeclined: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} declined to play in {event}.', { name, event }),
  childEntrantDeclined: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name}’s child declined to play in {event}.', { name, event }),
  unnamedEntrantDeclined: ({ event }: Names<'event'>): string =>
    t('An entrant declined to play in {event}.', { event }),
  entrantWithdrew: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name} withdrew from {event}.', { name, event }),
  childEntrantWithdrew: ({ name, event }: Names<'name' | 'event'>): string =>
    t('{name}’s child withdrew from {event}.', { name, event }),
  unnamedEntrantWithdrew: ({ event }: Names<'event'>): string =>
    t('An entrant withdrew from {event}.', { event }),
};
