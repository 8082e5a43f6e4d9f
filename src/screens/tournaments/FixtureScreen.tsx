/** One match of an event: its result to enter or to read, and its court and time. */
import { t } from '@core/language';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import type { ReactNode } from 'react';
import { Action, DetailFrame, StatusMessage } from '@/components/common';
import { isWithdrawn } from '@/services/api/isWithdrawn';
import FixtureSummary from '@/components/tournaments/fixture/FixtureSummary';
import ResultEditor from '@/components/tournaments/fixture/ResultEditor';
import { useTournament } from '@/hooks/tournaments/useTournament';
import { useAccount } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { opponentsToArrangeWith } from '@/services/invites/opponentsToArrangeWith';
import { drawViewOf } from '@/services/tournaments/drawView';
import { mayEnterResult } from '@/services/tournaments/mayEnterResult';

export default function FixtureScreen({ route, navigation }: ScreenProps<'Fixture'>): ReactNode {
  const { id, no } = route.params;
  const account = useAccount();
  const source = useTournament(id);
  const event = isWithdrawn(source.error) ? undefined : source.data;
  const fixture = drawViewOf(event).fixtures[Number(no)];
  const toEvent = (): void => navigation.popTo('Tournament', { id }, { merge: true });

  if (!event || !fixture) {
    return (
      <DetailFrame title={t('Match')} source={source}>
        {() => (
          <StatusMessage
            icon={scoreboard}
            title={t('This match isn’t in the draw')}
            action={{ label: t('See the event'), onPress: toEvent }}
          />
        )}
      </DetailFrame>
    );
  }
  if (!mayEnterResult(account.id, event, fixture))
    return <FixtureSummary event={event} fixture={fixture} />;
  // A league's players first have a time to agree.
  if (opponentsToArrangeWith(account.id, event, fixture).length > 0 && !route.params.enter) {
    const enter = (
      <Action
        kind="outline"
        label={t('Enter the result')}
        onPress={() => navigation.push('Fixture', { id, no, enter: '1' })}
      />
    );
    return <FixtureSummary event={event} fixture={fixture} footer={enter} />;
  }
  return <ResultEditor key={`${id} ${no}`} event={event} fixture={fixture} onSaved={toEvent} />;
}
