import { chatApi } from '@core/api/chat';
import { courtsApi } from '@core/api/courts';
import { groupsApi } from '@core/api/club/groups';
import { matchesApi } from '@core/api/matches';
import { moderationApi } from '@core/api/moderation';
import { playersApi } from '@core/api/players';
import { profileApi } from '@core/api/profile';
import { REPORT_SUBJECTS } from '@core/api/reports';
import { reviewsApi } from '@core/api/reviews';
import { tournamentsApi } from '@core/api/tournaments';
import { removeCourtContent, removeProfileContent } from '@server/moderation/removals';
import { expect, test } from 'vitest';
import { say } from '../../support/chat';
import { clientFor } from '../../support/client';
import { playMatch } from '../../support/matches';
import { addMember } from '../../support/members';
import { addOperator } from '../../support/operators';
import { openEvent } from '../../support/tournaments';
import { addCourt } from '../courts/anyCourt';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const operator = await addOperator(server);
const NASTY = 'Nasty words';

async function review(writer, manager, text) {
  const { id, params } = await addCourt(manager);
  await writer.call(reviewsApi.write, { params, body: { stars: 1, text } });
  const [written] = (await manager.call(reviewsApi.list, { params })).items;
  return { api: reviewsApi, id: written.id, shownBy: reviewsApi.list, shownAt: id };
}

/** Each makes something to report, and says where the reporter sees it. */
const OFFENCES = {
  async player(author) {
    await author.call(profileApi.update, { body: { about: NASTY } });
    return { api: playersApi, id: author.id, shownBy: playersApi.profile };
  },
  async message(author, reporter) {
    const { id, threadId } = await say(server, author, reporter, NASTY);
    return { api: chatApi, id, shownBy: chatApi.messages, shownAt: threadId };
  },
  court: async (author) => ({ api: courtsApi, ...(await addCourt(author, { about: NASTY })) }),
  review: (author, reporter) => review(author, reporter, NASTY),
  async reply(author, reporter) {
    const answered = await review(reporter, author, 'Bumpy');
    await author.call(reviewsApi.reply, { params: answered, body: { reply: NASTY } });
    return answered;
  },
  match: async (author, reporter) => ({
    api: matchesApi,
    id: await playMatch(author, reporter),
    sign: /"confirmed"/i,
  }),
  tournament: async (author) => ({
    api: tournamentsApi,
    ...(await openEvent(author, { about: NASTY })),
  }),
  group: async (author) => ({
    api: groupsApi,
    ...(await author.call(groupsApi.create, { body: { name: NASTY, about: '' } })),
  }),
};

test.each(REPORT_SUBJECTS)(
  'a reported %s is shown in context, removed and logged',
  async (subject) => {
    const [author, reporter] = [await addMember(server, { name: 'Aldo' }), await addMember(server)];
    const offence = await OFFENCES[subject](author, reporter);
    const { api, id, shownBy = api.get, shownAt = id, sign = NASTY } = offence;
    const asSeen = async () => (await reporter.send(shownBy, { params: { id: shownAt } })).text();
    await reporter.call(api.report, { params: { id }, body: { reason: 'abuse' } });

    const [params] = (await operator.call(moderationApi.queue)).items;
    const report = await operator.call(moderationApi.report, { params });
    expect(report).toMatchObject({
      subject,
      accused: { id: author.id },
      reporter: { id: reporter.id },
    });
    expect(JSON.stringify(report)).toMatch(sign);
    expect(await asSeen()).toMatch(sign);

    await operator.call(moderationApi.removeContent, { params, body: { note: subject } });
    expect(await asSeen()).not.toMatch(sign);
    expect((await operator.call(moderationApi.log)).items[0]).toMatchObject({
      text: expect.stringMatching(subject === 'player' ? / by Unnamed player$/ : / by Aldo(: |$)/),
      note: subject,
    });
  },
);

test('a removed name is worded in each reader’s language', async () => {
  const [author, reader] = [await server.addUser(), await server.addUser()];
  const court = await addCourt(author);
  await server.act(async (ctx) => {
    await removeProfileContent(ctx, author.id);
    await removeCourtContent(ctx, court.id, operator);
  });
  const namesIn = async (language) => [
    (
      await clientFor(server.url, reader.token, language).call(playersApi.profile, {
        params: { id: author.id },
      })
    ).name,
    (await clientFor(server.url, author.token, language).call(courtsApi.mine)).items[0].name,
  ];
  expect(await namesIn('en')).toEqual(['Unnamed player', 'Removed court']);
  expect(await namesIn('pt')).toEqual(['Jogador sem nome', 'Quadra removida']);
});
