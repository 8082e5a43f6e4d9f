/** One event: its details until the draw, and then its matches, tables and bracket. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { DetailFrame } from '@/components/common';
import CategoryChips from '@/components/tournaments/categories/CategoryChips';
import EventDetails from '@/components/tournaments/details/EventDetails';
import EventMenu from '@/components/tournaments/details/EventMenu';
import NextStep, { hasNextStep } from '@/components/tournaments/details/NextStep';
import DrawnEvent from '@/components/tournaments/draw/DrawnEvent';
import { useTournament } from '@/hooks/tournaments/useTournament';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function TournamentScreen({
  route,
  navigation,
}: ScreenProps<'Tournament'>): ReactNode {
  const account = useAccount();
  const source = useTournament(route.params.id);
  return (
    <DetailFrame
      title={source.data?.name ?? t('Event')}
      source={source}
      actions={(event) => <EventMenu event={event} />}
      footer={(event) => hasNextStep(event, account) && <NextStep event={event} />}
    >
      {(event) => (
        <>
          <CategoryChips event={event} onChange={(id) => navigation.setParams({ id })} />
          {event.draw ? (
            <DrawnEvent
              key={event.id}
              event={event}
              part={route.params.view}
              onChangePart={(view) => navigation.setParams({ view })}
            />
          ) : (
            <EventDetails event={event} />
          )}
        </>
      )}
    </DetailFrame>
  );
}
