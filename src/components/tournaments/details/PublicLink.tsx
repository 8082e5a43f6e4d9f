/** The event's public page, which its organiser turns on. */
import { tournamentsApi } from '@core/api/tournaments';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { call } from '@/services/api/client';
import PublicLinkPanel from '../../links/PublicLinkPanel';

interface Props {
  event: Tournament;
}

export default function PublicLink({
  event: { id, name, publicUrl, isOrganiser, ageBand },
}: Props): ReactNode {
  return (
    <PublicLinkPanel
      name={name}
      url={publicUrl}
      detail={
        ageBand === 'adult'
          ? t('Anyone who has it sees the draw and results, with names.')
          : t('Anyone who has it sees the draw and results, with initials only.')
      }
      turn={
        isOrganiser && ((isOn) => call(tournamentsApi.setLink, { params: { id }, body: { isOn } }))
      }
    />
  );
}
