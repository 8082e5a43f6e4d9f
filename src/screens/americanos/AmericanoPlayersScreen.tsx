/** Who is there, and on how many courts. Played rounds stay as they are. */
import { t } from '@core/language';
import { courtsFor } from '@core/tournament/americano';
import { sortBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import Arrivals from '@/components/americanos/Arrivals';
import { AppText, Callout, DetailFrame, Panel, Stepper, SwitchRow } from '@/components/common';
import { useAmericano } from '@/hooks/americanos/useAmericano';
import type { ScreenProps } from '@/navigation/types';
import { sendChange } from '@/services/americanos/outboxes';

export default function AmericanoPlayersScreen({
  route,
}: ScreenProps<'AmericanoPlayers'>): ReactNode {
  return (
    <DetailFrame title={t('Players and courts')} source={useAmericano(route.params.id)}>
      {(americano) =>
        americano.mayChange ? (
          <>
            <AppText tone="muted">
              {t('Switch off whoever leaves. Changes count from the next round, and points stay.')}
            </AppText>
            <Panel tight>
              {sortBy(americano.players, [({ person }) => person.name]).map(
                ({ id, person, hasLeft }) => (
                  <SwitchRow
                    key={id}
                    label={person.name}
                    value={!hasLeft}
                    onChange={(isThere) =>
                      sendChange(americano, { kind: 'leave', playerId: id, hasLeft: !isThere })
                    }
                  />
                ),
              )}
            </Panel>
            <Arrivals americano={americano} />
            <Panel tight>
              <Stepper
                label={t('Courts')}
                min={1}
                max={courtsFor(americano.players.length)}
                value={americano.courts}
                onChange={(courts) => sendChange(americano, { kind: 'courts', courts })}
              />
            </Panel>
          </>
        ) : (
          <Callout text={t('This can’t be changed any more.')} />
        )
      }
    </DetailFrame>
  );
}
