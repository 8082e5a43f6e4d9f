import { Refusal } from '@core/api/errors';
import {
  DAYS_TO_CONFIRM,
  mayMake,
  statusAt,
  type Actor,
  type MatchStatus,
  type Transition,
} from '@core/matches';
import type { Context } from '../context';
import type { Match } from './tables';

const TOO_LATE: Partial<Record<MatchStatus, string>> = {
  confirmed: 'This match is already confirmed.',
  disputed: 'This match was disputed, and waits for a correction.',
  expired: `This match expired: nobody confirmed it in ${DAYS_TO_CONFIRM} days.`,
  withdrawn: 'This match was withdrawn.',
  void: 'This match was struck out.',
};

const NOT_YOURS: Partial<Record<Transition, string>> = {
  confirm: 'A result is confirmed by the other side.',
  dispute: 'A result is disputed by the other side.',
};

export function requireAllowed(
  { now }: Context,
  name: Transition,
  actor: Actor,
  match: Match,
): void {
  if (mayMake(name, actor, now, match)) return;
  const tooLate = TOO_LATE[statusAt(now, match)];
  if (tooLate) throw new Refusal('conflict', tooLate);
  const owner = match.organiserId ? 'its event’s organiser' : 'whoever logged it';
  throw new Refusal('forbidden', NOT_YOURS[name] ?? `Only ${owner} can change this match.`);
}
