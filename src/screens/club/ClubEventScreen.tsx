/** One members' event, and my place at it. */
import { clubEventsApi, type EventWithGuests } from '@core/api/club/events';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import ClubEventDetails from '@/components/club/events/ClubEventDetails';
import { Action, Callout, DetailFrame } from '@/components/common';
import { useAction, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { feelConfirmed } from '@/services/device/haptics';

export default function ClubEventScreen({
  route: { params },
}: ScreenProps<'ClubEvent'>): ReactNode {
  const take = useAction(clubEventsApi.takePlace, { onDone: feelConfirmed });
  const giveUp = useAction(clubEventsApi.giveUpPlace);

  function confirmGivingUp(): void {
    const question = {
      title: t('Give up your place?'),
      message: t('Another member can take it straight away.'),
      confirmLabel: t('Give it up'),
      cancelLabel: t('Keep it'),
    };
    void giveUp.runIfSure(question, { params });
  }

  function footer({ hasStarted, isGoing, places, placesTaken }: EventWithGuests): ReactNode {
    if (hasStarted) return null;
    if (isGoing)
      return (
        <Action
          kind="outline"
          label={t('Give up my place')}
          isBusy={giveUp.isBusy}
          onPress={confirmGivingUp}
        />
      );
    if (placesTaken >= places)
      return <Callout text={t('Every place is taken. One opens here if a member drops out.')} />;
    return (
      <Action label={t('Take a place')} isBusy={take.isBusy} onPress={() => take.run({ params })} />
    );
  }

  return (
    <DetailFrame
      title={t('Members’ event')}
      source={useServerData(clubEventsApi.get, { params })}
      footer={footer}
    >
      {(event) => <ClubEventDetails event={event} />}
    </DetailFrame>
  );
}
