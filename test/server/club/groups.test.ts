import { chatApi } from '@core/api/chat';
import { channelApi, groupsApi } from '@core/api/club/groups';
import { noticesApi } from '@core/api/notices';
import { profileApi } from '@core/api/profile';
import { withdrawGrant } from '@server/club/membership/grants';
import { reports } from '@server/reports/tables';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addBlock } from '../../support/blocks';
import { say } from '../../support/chat';
import { CITIES } from '../../support/database';
import { openSocket } from '../../support/socket';
import { addMember } from '../../support/members';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const NOT_FOUND = { code: 'not_found' };

const start = (host, name = randomUUID()) =>
  host.call(groupsApi.create, { body: { name, about: '' } });
const heardBy = async (member, id) =>
  (await member.call(chatApi.messages, { params: { id } })).items.map(({ text }) => text);

async function groupOfThree() {
  const members = [await addMember(server), await addMember(server), await addMember(server)];
  const params = await start(members[0]);
  for (const member of members) await member.call(groupsApi.join, { params });
  return { members, params };
}

describe('a group', () => {
  test('is found, joined, talked in and left', async () => {
    const [host, guest] = [await addMember(server), await addMember(server)];
    const params = await start(host, 'Ténis de Domingo');
    const find = async () =>
      (await guest.call(groupsApi.find, { query: { name: 'DOMINGO tenis' } })).items;
    expect(await find()).toMatchObject([{ ...params, size: 1 }]);
    await expect(heardBy(guest, params.id)).rejects.toMatchObject(NOT_FOUND);

    await guest.call(groupsApi.join, { params });
    await say(server, host, { threadId: params.id }, 'Nine sharp');
    expect(await find()).toEqual([]);
    expect((await guest.call(groupsApi.mine)).items).toMatchObject([
      { size: 2, unread: 1, last: { text: 'Nine sharp' } },
    ]);

    await guest.call(groupsApi.leave, { params });
    await expect(say(server, guest, { threadId: params.id }, 'Still here?')).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test('has a name that no other in its city has, even if both start at once', async () => {
    const [one, other] = [await addMember(server), await addMember(server)];
    const tries = await Promise.allSettled([
      start(one, 'Early birds'),
      start(other, ' early  BIRDS! '),
    ]);
    expect(tries.flatMap(({ reason }) => reason ?? [])).toMatchObject([
      { code: 'conflict', field: 'name' },
    ]);
    await start(await addMember(server, { cityId: CITIES.porto }), 'Early birds');
  });

  test('is changed only by its host, passes on when they leave, and closes behind the last', async () => {
    const {
      members: [host, second, third],
      params,
    } = await groupOfThree();
    const rename = (member) =>
      member.call(groupsApi.edit, { params, body: { name: 'Renamed', about: '' } });
    await expect(rename(second)).rejects.toMatchObject({ code: 'forbidden' });
    await host.call(groupsApi.leave, { params });
    await rename(second);
    expect(await host.call(groupsApi.get, { params })).toMatchObject({
      name: 'Renamed',
      members: [{ id: second.id, isHost: true }, { id: third.id }],
    });
    await Promise.all([second, third].map((member) => member.call(groupsApi.leave, { params })));
    await expect(host.call(groupsApi.join, { params })).rejects.toMatchObject(NOT_FOUND);
  });

  test('is closed to another city, and to someone whom its host has blocked', async () => {
    const {
      members: [host],
      params,
    } = await groupOfThree();
    const unwelcome = await addMember(server);
    await addBlock(server, host, unwelcome);
    for (const outsider of [unwelcome, await addMember(server, { cityId: CITIES.madrid })]) {
      expect((await outsider.call(groupsApi.find)).items.map(({ id }) => id)).not.toContain(
        params.id,
      );
      await expect(outsider.call(groupsApi.join, { params })).rejects.toMatchObject(NOT_FOUND);
    }
  });

  test('hides two members with a block from each other, and shuts out one who has lapsed', async () => {
    const {
      members: [host, blocker, blocked],
      params,
    } = await groupOfThree();
    await addBlock(server, blocker, blocked);
    await say(server, blocked, { threadId: params.id }, 'Hello');
    expect([await heardBy(host, params.id), await heardBy(blocker, params.id)]).toEqual([
      ['Hello'],
      [],
    ]);
    expect((await blocked.call(groupsApi.get, { params })).members.map(({ id }) => id)).toEqual([
      host.id,
      blocked.id,
    ]);

    await server.act((ctx) => withdrawGrant(ctx, host.id));
    await expect(heardBy(host, params.id)).rejects.toMatchObject({ code: 'members_only' });
  });

  test('loses a member whom its host removes, who is told and stays out until let back', async () => {
    const {
      members: [host, rude, other],
      params,
    } = await groupOfThree();
    const removal = { params: { ...params, userId: rude.id } };
    await rude.call(profileApi.updatePreferences, { body: { isHidden: true } });
    expect((await host.call(groupsApi.get, { params })).members[1]).toMatchObject({
      id: rude.id,
      hasProfile: false,
    });
    await expect(other.call(groupsApi.remove, removal)).rejects.toMatchObject({
      code: 'forbidden',
    });

    await host.call(groupsApi.remove, removal);
    await host.call(groupsApi.remove, removal);
    await expect(heardBy(rude, params.id)).rejects.toMatchObject(NOT_FOUND);
    await expect(rude.call(groupsApi.join, { params })).rejects.toThrow('The host removed you');
    await expect(rude.call(groupsApi.readmit, removal)).rejects.toMatchObject({
      code: 'forbidden',
    });
    const { items: notices } = await rude.call(noticesApi.list);
    expect(notices.filter(({ link }) => link.endsWith(params.id))).toHaveLength(1);
    expect(await host.call(groupsApi.get, { params })).toMatchObject({
      size: 2,
      removed: [{ id: rude.id }],
    });
    expect((await other.call(groupsApi.get, { params })).removed).toEqual([]);

    await host.call(groupsApi.readmit, removal);
    await rude.call(groupsApi.join, { params });
    expect(await host.call(groupsApi.get, { params })).toMatchObject({ size: 3, removed: [] });
  });

  test('can be reported, against its host', async () => {
    const [host, reporter] = [await addMember(server), await addMember(server)];
    const params = await start(host, 'Cheap rackets');
    await reporter.call(groupsApi.report, { params, body: { reason: 'spam' } });
    expect(
      await server.act(({ db }) =>
        db.select().from(reports).where(eq(reports.subjectId, params.id)),
      ),
    ).toMatchObject([{ subject: 'group', accusedId: host.id, excerpt: 'Cheap rackets' }]);
  });
});

test('a city has one channel, which a member leaves behind on moving', async () => {
  const members = await Promise.all(
    [1, 2, 3].map(() => addMember(server, { cityId: CITIES.tokyo })),
  );
  await Promise.all(members.map((member) => member.call(channelApi.join)));
  const [speaker, leaver, mover] = members;
  const { threadId } = await speaker.call(channelApi.get);
  await say(server, speaker, { threadId }, 'Anyone for doubles?');
  for (const listener of [leaver, mover])
    expect(await listener.call(channelApi.get)).toEqual({ threadId, unread: 1 });

  await leaver.call(channelApi.leave);
  const otherDevice = await openSocket(server, mover);
  await mover.call(profileApi.update, { body: { cityId: CITIES.porto } });
  await otherDevice.next('changed');
  expect(await mover.call(channelApi.get)).toEqual({ threadId: null, unread: 0 });
  for (const gone of [leaver, mover])
    await expect(heardBy(gone, threadId)).rejects.toMatchObject(NOT_FOUND);
});
