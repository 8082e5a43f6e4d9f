/** The match that the scoreboard is given from each way in. */
import type { Person } from '@core/api/fields';
import type { Invite } from '@core/api/invites';
import type { Tournament } from '@core/api/tournamentShapes';
import { PLAYERS_PER_SIDE } from '@core/profile';
import { otherSide, SIDES, type Side } from '@core/scoring';
import { dayIn } from '@core/time';
import { asSeen, type FixtureView } from '@core/tournament';
import { omit } from 'es-toolkit/object';
import type { FixtureToEnter, MatchToLog, Scoreboard, ScoredMatch } from '@/stores/scoreboard';
import { knownOf } from '../invites/logScore';
import { matchOfFixture } from '../matches/fixtureMatch';
import { disciplineOf, type MatchDraft } from '../matches/matchDraft';
import { mayEnterResult } from '../tournaments/mayEnterResult';

export function scoredDraft(draft: MatchDraft): MatchToLog {
  return {
    ...omit(draft, ['score']),
    endsIn: 'log',
    key: draft.inviteId,
    discipline: disciplineOf(draft),
  };
}

export function scoredPlan(invite: Invite): MatchToLog {
  const { id, sport, discipline, city } = invite;
  const { inviteId, opponents = [], partner = null, court = null } = knownOf(invite);
  const hasLineUp = opponents.length <= PLAYERS_PER_SIDE[discipline];
  return {
    endsIn: 'log',
    key: id,
    sport,
    discipline,
    playedOn: dayIn(city.timeZone, new Date()),
    court,
    inviteId,
    partner: hasLineUp ? partner : null,
    opponents: hasLineUp ? opponents : [],
  };
}

/** It names the sides, so that a score never reaches a fixture whose players have since changed. */
const fixtureKey = ({ id }: Tournament, { no, a, b }: FixtureView): string =>
  [id, no, a.id, b.id].join();

/** Null for a fixture that isn't waiting to be played, or whose result this user can't give. */
export function scoredFixture(
  userId: string,
  event: Tournament,
  fixture: FixtureView,
): ScoredMatch | null {
  const { state, no } = fixture;
  if (state !== 'ready' || event.isCutShort || matchOfFixture(event, fixture)?.logged) return null;
  const { sport, discipline, setFormat: format } = event;
  const match = { key: fixtureKey(event, fixture), sport, discipline, format };
  const playersOn = (side: Side): Person[] =>
    event.entries.find(({ id }) => id === fixture[side].id)?.players ?? [];
  if (mayEnterResult(userId, event, fixture)) {
    return {
      ...match,
      endsIn: 'fixture',
      tournamentId: event.id,
      no,
      seen: asSeen(fixture),
      players: { a: playersOn('a'), b: playersOn('b') },
    };
  }

  const own = SIDES.find((side) => playersOn(side).some(({ id }) => id === userId));
  if (!own) return null;
  return {
    ...match,
    endsIn: 'log',
    playedOn: dayIn(event.timeZone, new Date()),
    partner: playersOn(own).find(({ id }) => id !== userId) ?? null,
    opponents: playersOn(otherSide(own)),
    isFixture: true,
  };
}

export function endsInFixture(
  board: Scoreboard | null,
  event: Tournament,
  fixture: FixtureView,
): board is Scoreboard & { match: FixtureToEnter } {
  return board?.match.endsIn === 'fixture' && board.match.key === fixtureKey(event, fixture);
}
