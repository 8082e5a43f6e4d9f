import { dayIn, daysAfter, instantAt } from '@core/time';
import type { Viewer } from '@server/accounts/viewer';
import { proposeMatch } from '@server/chat/proposeMatch';
import { markRead } from '@server/chat/readMarks';
import { sendMessage } from '@server/chat/sendMessage';
import type { Context } from '@server/context';
import { regulars } from '@server/invites/tables';
import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Cast } from './cast';

const MINUTES_BETWEEN_LINES = 4;

/** A line that starts with ">" is the second speaker's. Each has read what they answer. */
async function talk(
  today: Context,
  speakers: [Viewer, Viewer],
  hoursAgo: number,
  lines: string[],
): Promise<void> {
  for (const [index, line] of lines.entries()) {
    const [from, to] = line.startsWith('>') ? speakers.toReversed() : speakers;
    const ctx = {
      ...today,
      now: subMinutes(today.now, hoursAgo * 60 - index * MINUTES_BETWEEN_LINES),
    };
    const { threadId, number } = await sendMessage(ctx, from, {
      id: randomUUID(),
      to: { playerId: to.id },
      text: line.replace(/^> /, ''),
    });
    // What is more than a day old has been read by both.
    for (const reader of hoursAgo > 24 ? speakers : [from])
      await markRead(ctx, reader, threadId, number);
  }
}

async function talkInWeeklyGame(
  today: Context,
  { player, member, organiser }: Cast,
): Promise<void> {
  const [{ gameId }] = await today.db.select().from(regulars).where(eq(regulars.userId, player.id));
  const lines: [Viewer, string][] = [
    [organiser, 'Courts 1 and 2 are ours until the summer.'],
    [player, 'Great! I’ll know tomorrow if I can make this one.'],
    [member, 'I’m driving from the centre, with two seats free.'],
  ];
  for (const [index, [sender, text]] of lines.entries()) {
    const ctx = { ...today, now: subMinutes(today.now, 300 - index * MINUTES_BETWEEN_LINES) };
    await sendMessage(ctx, sender, { id: randomUUID(), to: { threadId: gameId }, text });
  }
}

export async function addDemoChat(ctx: Context, cast: Cast): Promise<void> {
  const { player, member, organiser, youth, adults, youths } = cast;
  await talk(ctx, [player, member], 52, [
    'That third set is still in my legs.',
    '> Mine too! Your backhand down the line was unplayable.',
    'It goes in once a month. You were unlucky.',
  ]);
  await talk(ctx, [player, member], 2, [
    'Rematch next week?',
    '> Yes please. Lunchtime works best for me.',
    '> I’ll bring new balls.',
  ]);
  const { timeZone } = member.city;
  await proposeMatch({ ...ctx, now: subMinutes(ctx.now, 105) }, member, player.id, {
    opponentIds: [player.id],
    sport: 'tennis',
    discipline: 'singles',
    startsAt: instantAt(timeZone, daysAfter(dayIn(timeZone, ctx.now), 8), '12:30').toISOString(),
  });
  await talkInWeeklyGame(ctx, cast);
  await talk(ctx, [adults[3], player], 6, [
    'Hi Ana! The radar says we’d get on. Are you up for an hour of rallies some evening?',
  ]);
  await talk(ctx, [player, organiser], 28, [
    'Hi Rui, are the clay courts playable after the rain?',
    '> 1 and 2 are fine. 3 needs another day.',
    'Great, thanks!',
  ]);
  await talk(ctx, [adults[6], player], 120, [
    'Did you leave a grey cap on the bench?',
    '> That’s mine! Could you drop it at reception?',
    'Done.',
  ]);
  await talk(ctx, [adults[4], organiser], 4, [
    'Is there still room in the league? A friend wants in.',
  ]);
  await talk(ctx, [youth, youths[1]], 3, [
    'Practice sets after school this week?',
    '> If my mum can drive us. I’ll ask',
    '> She says yes!',
  ]);
}
