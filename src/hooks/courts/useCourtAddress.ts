import type { CourtSummary } from '@core/api/courtShapes';
import { dotted } from '@/services/format';
import { useOtherTown } from '../cities/useOtherTown';

/** After its town, where that isn't the user's own. */
export function useCourtAddress({ town, address }: CourtSummary): string {
  const otherTown = useOtherTown(town);
  return dotted(otherTown !== address && otherTown, address);
}
