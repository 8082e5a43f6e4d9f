import type { Viewer } from '@server/accounts/viewer';
import { sendMessage } from '@server/chat/sendMessage';
import { joinChannel } from '@server/club/groups/channel';
import { createGroup } from '@server/club/groups/hosting';
import { removeMember } from '@server/club/groups/removals';
import { joinGroup } from '@server/club/groups/members';
import type { Context } from '@server/context';
import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';

/** Who speaks, by their place among the members, and what they say. The test login is 0. */
type Talk = [number, string][];

const CHANNEL_TALK: Talk = [
  [3, 'Are the clay courts playable after last night’s rain?'],
  [5, 'Just walked past. They’re rolling them now, so after lunch.'],
  [0, 'Good news. I’ve a court at seven if anyone wants a hit.'],
  [2, 'Two places left at the serve clinic, by the way.'],
];

const GROUPS: { name: string; about: string; joiners: number[]; removed?: number; talk: Talk }[] = [
  {
    name: 'Sunday doubles',
    about: 'Levels 3 to 4. Nine o’clock sharp, coffee after.',
    joiners: [0, 1, 2, 4, 6],
    removed: 6,
    talk: [
      [0, 'Two courts booked for Sunday.'],
      [1, 'Count me in.'],
      [4, 'Me too. I’ll bring new balls.'],
    ],
  },
  {
    name: 'Early birds',
    about: 'An hour of singles before work.',
    joiners: [3, 5, 6],
    talk: [[3, 'Seven tomorrow?']],
  },
  {
    name: 'Padel after work',
    about: 'Weekday evenings, beginners welcome.',
    joiners: [2, 1, 5, 6, 7],
    talk: [],
  },
];

export async function addDemoGroups(ctx: Context, members: Viewer[]): Promise<void> {
  async function speak(threadId: string, talk: Talk): Promise<void> {
    for (const [index, [speaker, text]] of talk.entries()) {
      const now = subMinutes(ctx.now, 25 * (talk.length - index));
      await sendMessage({ ...ctx, now }, members[speaker], {
        id: randomUUID(),
        to: { threadId },
        text,
      });
    }
  }

  const channelId = await joinChannel(ctx, members[0]);
  for (const member of members) await joinChannel(ctx, member);
  await speak(channelId, CHANNEL_TALK);
  for (const { joiners, removed, talk, ...form } of GROUPS) {
    const groupId = await createGroup(ctx, members[joiners[0]], form);
    for (const joiner of joiners) await joinGroup(ctx, members[joiner], groupId);
    if (removed) await removeMember(ctx, members[joiners[0]], groupId, members[removed].id);
    await speak(groupId, talk);
  }
}
