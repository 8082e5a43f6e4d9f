/** Notices about connections, messages and matches still to be played. */
import { t } from '@core/language';
import type { Names } from '../names';

type Hour = { isLate: boolean };

const withLateWarning = (sentence: string, { isLate }: Hour): string =>
  isLate ? [sentence, t('That is late in the evening.')].join(' ') : sentence;

export const INVITE_NOTICES = {
  connectionRequested: ({ name }: Names<'name'>): string => t('{name} wants to connect.', { name }),
  connectionAccepted: ({ name }: Names<'name'>): string =>
    t('You and {name} are now connected.', { name }),
  messageUnread: ({ name }: Names<'name'>): string => t('{name} sent you a message.', { name }),
  gameMessageUnread: ({ name }: Names<'name'>): string =>
    t('{name} wrote in your game’s chat.', { name }),
  inviteSent: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} invited you to play on {when}.', { name, when }),
  inviteAccepted: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} accepted the match on {when}.', { name, when }),
  inviteDeclined: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} declined the match on {when}.', { name, when }),
  inviteCancelled: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} cancelled the match on {when}.', { name, when }),
  playerJoined: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} joined the match on {when}.', { name, when }),
  playerLeft: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} left the match on {when}.', { name, when }),
  placeFreed: ({ when }: Names<'when'>): string =>
    t('A place is free again in your match on {when}.', { when }),
  timeProposed: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} proposed another time: {when}.', { name, when }),
  courtProposed: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} proposed another court for {when}.', { name, when }),
  proposalDeclined: ({ name, when }: Names<'name' | 'when'>): string =>
    t('{name} wants to keep the match as planned: {when}.', { name, when }),
  matchTimeChanged: ({ when }: Names<'when'>): string =>
    t('Your match has moved to {when}.', { when }),
  matchCourtChanged: ({ when }: Names<'when'>): string =>
    t('Your match on {when} has moved to another court.', { when }),
  matchComing: ({ when }: Names<'when'>): string => t('Your match is coming up: {when}.', { when }),
  calledOffByGuardian: ({ when }: Names<'when'>): string =>
    t('Your guardian called off your match on {when}.', { when }),
  childAgreedMatch: (
    { name, others, when }: Names<'name' | 'others' | 'when'>,
    hour: Hour,
  ): string =>
    withLateWarning(
      t('{name} has agreed a match with {others} on {when}. No place is set.', {
        name,
        others,
        when,
      }),
      hour,
    ),
  childAgreedMatchAtCourt: (
    { name, others, when, court }: Names<'name' | 'others' | 'when' | 'court'>,
    hour: Hour,
  ): string =>
    withLateWarning(
      t('{name} has agreed a match with {others} on {when}, at {court}.', {
        name,
        others,
        when,
        court,
      }),
      hour,
    ),
};
