/** An event with its whole guest list, and the ways to change or cancel it. */
import { clubEventsApi } from '@core/api/clubEvents';
import type { ReactNode } from 'react';
import EventDetails from '@/components/club/events/EventDetails';
import { Action, DetailFrame, Row } from '@/components/common';
import { useAction, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { ask } from '@/stores/prompts';

export default function OperatorEventScreen({
  route: { params },
  navigation,
}: ScreenProps<'OperatorEvent'>): ReactNode {
  const cancel = useAction(clubEventsApi.cancel, { onDone: () => navigation.goBack() });

  async function confirmCancelling(): Promise<void> {
    const isSure = await ask({
      title: 'Cancel this event?',
      message: 'Everyone who has a place will be told.',
      confirmLabel: 'Cancel it',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isSure) cancel.run({ params });
  }

  return (
    <DetailFrame
      title="Members’ event"
      source={useServerData(clubEventsApi.inspect, { params })}
      footer={({ hasStarted }) =>
        !hasStarted && (
          <Row>
            <Action
              grow
              kind="danger"
              label="Cancel event"
              isBusy={cancel.isBusy}
              onPress={confirmCancelling}
            />
            <Action
              grow
              label="Edit"
              onPress={() => navigation.navigate('EditClubEvent', params)}
            />
          </Row>
        )
      }
    >
      {(event) => <EventDetails event={event} />}
    </DetailFrame>
  );
}
