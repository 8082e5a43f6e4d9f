/** What a link can lead to, and how its preview reads on its page and in the app. */
import { t, translatedTable } from '../language';

/** `result` and `draw` claim a guest's place in one. */
export const LINK_KINDS = ['profile', 'match', 'event', 'result', 'draw'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export const isClaim = (kind: LinkKind): boolean => kind === 'result' || kind === 'draw';

/** In a result, the sender's opponents are at positions 0 and 1. */
export const PARTNER_POSITION = 2;

/** The screen that a link's page leads on to. */
export const joinPath = (code: string): string => `/join/${code}`;

export const LINK_ACTIONS = translatedTable<Record<LinkKind, string>>(() => ({
  profile: t('Connect'),
  match: t('Join the match'),
  event: t('Ask to join'),
  result: t('Claim my place'),
  draw: t('Claim my place'),
}));

interface Named {
  kind: LinkKind;
  sender: { name: string; guestName: string } | null;
}

/** The sentence that says who sent a link, and what for. */
export function linkInvitation({ kind, sender }: Named): string {
  const name = sender?.name ?? t('A player');
  switch (kind) {
    case 'profile':
      return t('{name} wants to connect with you', { name });
    case 'match':
      return t('{name} invites you to a match', { name });
    case 'event':
      return t('{name} invites you to an event', { name });
    case 'result':
      return t('{name} logged a match with you', { name });
    case 'draw':
      return t('{name} entered you in an event', { name });
  }
}

export function guestNote({ sender }: Named): string | null {
  return sender?.guestName ? t('This link is for {name}', { name: sender.guestName }) : null;
}

interface Placed {
  court: { name: string } | null;
  event: { venue: string } | null;
  cityName: string;
}

export function linkPlace({ court, event, cityName }: Placed): string {
  return [court?.name, event?.venue, cityName].filter(Boolean).join(', ');
}
