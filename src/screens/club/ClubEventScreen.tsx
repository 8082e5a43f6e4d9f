/** One members' event, and my place at it. */
import { clubEventsApi, type EventWithGuests } from '@core/api/club/events';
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
      title: 'Give up your place?',
      message: 'Another member can take it straight away.',
      confirmLabel: 'Give it up',
      cancelLabel: 'Keep it',
    };
    void giveUp.runIfSure(question, { params });
  }

  function footer({ hasStarted, isGoing, places, placesTaken }: EventWithGuests): ReactNode {
    if (hasStarted) return null;
    if (isGoing)
      return (
        <Action
          kind="outline"
          label="Give up my place"
          isBusy={giveUp.isBusy}
          onPress={confirmGivingUp}
        />
      );
    if (placesTaken >= places)
      return <Callout text="Every place is taken. One opens here if a member drops out." />;
    return (
      <Action label="Take a place" isBusy={take.isBusy} onPress={() => take.run({ params })} />
    );
  }

  return (
    <DetailFrame
      title="Members’ event"
      source={useServerData(clubEventsApi.get, { params })}
      footer={footer}
    >
      {(event) => <ClubEventDetails event={event} />}
    </DetailFrame>
  );
}
