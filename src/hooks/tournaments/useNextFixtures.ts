import { poolOfBand } from '@core/age';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { nextFixtureOf, type FixtureView } from '@core/tournament';
import { drawViewOf } from '@/services/tournaments/drawView';
import { formatBooking } from '@/services/tournaments/format';
import { useAccount } from '../useAccount';

interface NextFixture {
  entryId: string;
  fixture: FixtureView;
  whose: string;
  against: string;
  booking: string;
}

/** My next match in an event, or each of my children's, in words. */
export function useNextFixtures(event: Tournament | undefined): NextFixture[] {
  const { pool } = useAccount();
  if (event?.status !== 'running') return [];
  const isMyPool = pool === poolOfBand(event.ageBand);
  return event.entries.flatMap(({ id, name, isMine, state }) => {
    const fixture = isMine && state === 'in' && nextFixtureOf(drawViewOf(event), id);
    if (!fixture) return [];
    const opponent = fixture.a.id === id ? fixture.b : fixture.a;
    return {
      entryId: id,
      fixture,
      whose: isMyPool ? t('Your next match') : t('Next for {name}', { name }),
      against: t('Against {name}', { name: opponent.name }),
      booking: formatBooking(fixture, event.timeZone),
    };
  });
}
