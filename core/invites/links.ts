/** The addresses of the screens that planned matches open. */
interface FixtureRef {
  tournamentId: string;
  no: number;
}

export const playerLink = (playerId: string): string => `/players/${playerId}`;

export const inviteLink = (inviteId: string): string => `/invites/${inviteId}`;

export const fixtureLink = ({ tournamentId, no }: FixtureRef): string =>
  `/tournaments/${tournamentId}/matches/${no}`;

/** A booked fixture has no invite, and opens in its event. */
export function plannedLink({
  id,
  fixture,
}: {
  id: string;
  fixture: (FixtureRef & { isBooked: boolean }) | null;
}): string {
  return fixture?.isBooked ? fixtureLink(fixture) : inviteLink(id);
}
