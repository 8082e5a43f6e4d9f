/** Passes notices and reminders to the device, where an entry point has handed in a Push. */
import type { Invite } from '@core/api/invites';
import { noticesApi } from '@core/api/notices';
import { scheduleApi } from '@core/api/schedule';
import { plannedLink } from '@core/invites';
import { t } from '@core/language';
import { reminderTime } from '@core/schedule';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { openPath } from '@/navigation/openPath';
import { serverQuery } from '@/services/api/serverQuery';
import { formatTime } from '@/services/format';
import { formatNotice, formatOtherPlayers } from '@/services/invites/words';
import { appParts } from '@/services/parts';
import type { Push } from '@/services/push/types';
import { useAccount } from './useAccount';

/** What was already waiting when the app opened is left to the badge. */
function useArrivals(push: Push | undefined): void {
  const { data, isFetchedAfterMount, isSuccess } = useQuery({
    ...serverQuery(noticesApi.unseen, {}),
    enabled: push !== undefined,
  });
  const unseen = isFetchedAfterMount && isSuccess ? data.items : undefined;
  const knownIds = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!push || !unseen) return;
    knownIds.current ??= new Set(unseen.map(({ id }) => id));
    for (const notice of [...unseen].reverse()) {
      if (knownIds.current.has(notice.id) || notice.isReminder) continue;
      knownIds.current.add(notice.id);
      push.schedule({ id: notice.id, text: formatNotice(notice), link: notice.link });
    }
  }, [push, unseen]);
}

function reminderText(match: Invite): string {
  const time = formatTime(match.startsAt, match.city.timeZone);
  return match.fixture
    ? t('Your match in {event} starts at {time}.', { event: match.fixture.eventName, time })
    : t('Your match with {names} starts at {time}.', { names: formatOtherPlayers(match), time });
}

/** Set on the device, so that they come without a signal too. */
function useReminders(push: Push | undefined): void {
  const { data } = useQuery({ ...serverQuery(scheduleApi.list, {}), enabled: push !== undefined });
  useEffect(() => {
    if (!push || !data) return;
    const cancels = data.items
      .filter((match) => reminderTime(match) > new Date())
      .map((match) =>
        push.schedule({
          id: `reminder-${match.id}`,
          text: reminderText(match),
          link: plannedLink(match),
          at: reminderTime(match),
        }),
      );
    return () => cancels.forEach((cancel) => cancel());
  }, [push, data]);
}

export function usePushNotices(): void {
  const push = useAccount().standing === 'active' ? appParts().push : undefined;
  useEffect(() => {
    void push?.register();
    return push?.onMessage(({ link }) => openPath(link));
  }, [push]);
  useArrivals(push);
  useReminders(push);
}
