/** An event with its whole guest list, and the ways to change or cancel it. */
import { clubEventsApi } from '@core/api/club/events';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import ClubEventDetails from '@/components/club/events/ClubEventDetails';
import { Action, DetailFrame, Row } from '@/components/common';
import { useAction, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

export default function OperatorEventScreen({
  route: { params },
  navigation,
}: ScreenProps<'OperatorEvent'>): ReactNode {
  const cancel = useAction(clubEventsApi.cancel, { onDone: () => navigation.goBack() });

  function confirmCancelling(): void {
    const question = {
      title: t('Cancel this event?'),
      message: t('Everyone who has a place will be told.'),
      confirmLabel: t('Cancel it'),
      cancelLabel: t('Keep it'),
    };
    void cancel.runIfSure(question, { params });
  }

  return (
    <DetailFrame
      title={t('Members’ event')}
      source={useServerData(clubEventsApi.inspect, { params })}
      footer={({ hasStarted }) =>
        !hasStarted && (
          <Row>
            <Action
              grow
              kind="danger"
              label={t('Cancel event')}
              isBusy={cancel.isBusy}
              onPress={confirmCancelling}
            />
            <Action
              grow
              label={t('Edit')}
              onPress={() => navigation.navigate('EditClubEvent', params)}
            />
          </Row>
        )
      }
    >
      {(event) => <ClubEventDetails event={event} />}
    </DetailFrame>
  );
}
