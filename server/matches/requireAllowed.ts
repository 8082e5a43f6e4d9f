import { Refusal } from '@core/api/errors';
import { t, translatedTable } from '@core/language';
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

const TOO_LATE = translatedTable((): Partial<Record<MatchStatus, string>> => ({
  confirmed: t('This match is already confirmed.'),
  disputed: t('This match was disputed, and waits for a correction.'),
  expired: t('This match expired: nobody confirmed it in {days} days.', { days: DAYS_TO_CONFIRM }),
  withdrawn: t('This match was withdrawn.'),
  void: t('This match was struck out.'),
}));

const NOT_YOURS = translatedTable((): Partial<Record<Transition, string>> => ({
  confirm: t('A result is confirmed by the other side.'),
  dispute: t('A result is disputed by the other side.'),
}));

export function requireAllowed(
  { now }: Context,
  name: Transition,
  actor: Actor,
  match: Match,
): void {
  if (mayMake(name, actor, now, match)) return;
  const tooLate = TOO_LATE[statusAt(now, match)];
  if (tooLate) throw new Refusal('conflict', tooLate);
  const notOwner = match.organiserId
    ? t('Only its event’s organiser can change this match.')
    : t('Only whoever logged it can change this match.');
  throw new Refusal('forbidden', NOT_YOURS[name] ?? notOwner);
}
