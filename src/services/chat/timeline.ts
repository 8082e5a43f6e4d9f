/** Lays a thread out as the rows that its screen draws. */
import type { Message } from '@core/api/chat';
import { dayIn, type Day } from '@core/time';
import type { UnsentMessage } from './messageOutbox';

export type TimelineRow = {
  id: string;
  /** The day's divider, above its first row. */
  opensDay: Day | null;
  /** The first of a run from one sender. */
  opensRun: boolean;
} & ({ message: Message } | { unsent: UnsentMessage });

/** Newest first, with what hasn't been sent at the near end. */
export function timelineOf(
  messages: Message[],
  unsent: UnsentMessage[],
  timeZone: string,
): TimelineRow[] {
  const arrived = new Set(messages.map(({ id }) => id));
  const entries = [
    ...messages.map((message) => ({
      row: { id: message.id, message },
      senderId: message.sender.id,
      day: dayIn(timeZone, message.sentAt),
    })),
    // One whose answer was lost is in both places for a while.
    ...unsent
      .filter(({ id }) => !arrived.has(id))
      .map((item) => ({
        row: { id: item.id, unsent: item },
        senderId: item.ownerId,
        day: dayIn(timeZone, item.queuedAt),
      })),
  ];
  let latestDay = '';
  return entries
    .map(({ row, senderId, day }, index) => {
      const opensDay = day > latestDay ? day : null;
      latestDay = opensDay ?? latestDay;
      return {
        ...row,
        opensDay,
        opensRun: opensDay !== null || entries[index - 1].senderId !== senderId,
      };
    })
    .reverse();
}
