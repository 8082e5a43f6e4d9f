import type { FixtureMatch, Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { FixtureView } from '@core/tournament';

export function matchOfFixture(
  { matches }: Tournament,
  { no }: FixtureView,
): FixtureMatch | undefined {
  return matches.find((match) => match.no === no);
}

/** A word for a fixture whose match somebody should look at. */
export function flagOf(match?: FixtureMatch): string | null {
  if (match?.logged) return t('Logged by its players');
  if (match?.disputeReason) return t('match::Disputed');
  return match?.status === 'expired' ? t('Not confirmed') : null;
}
