import { chatApi } from '@core/api/chat';
import { PAGE_SIZE } from '@core/api/fields';
import { moderationApi } from '@core/api/moderation';
import { accountModerationApi } from '@core/api/moderationAccounts';
import { playersApi } from '@core/api/players';
import { writeCursor } from '@server/db/paging';
import { setOperator } from '@server/moderation/operators';
import { deleteAccount } from '@server/privacy/deletion';
import { reports } from '@server/reports/tables';
import { beforeEach, expect, test } from 'vitest';
import { say } from '../../support/chat';
import { noticesOf } from '../../support/notices';
import { addOperator } from '../../support/operators';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();
const operator = await addOperator(server);
beforeEach(() => server.act(({ db }) => db.delete(reports)));

const report = (reporter, route, { id }, body = { reason: 'abuse' }) =>
  reporter.call(route, { params: { id }, body });
const queue = (cursor?) => operator.call(moderationApi.queue, { query: { cursor } });
const caseOf = ({ id }) => operator.call(moderationApi.report, { params: { id } });
const decide = (route, { id }) =>
  operator.call(route, { params: { id }, body: { note: 'Checked' } });

test('youth reports come first, then the oldest, and paging skips none', async () => {
  const [a, b] = [await server.addUser(), await server.addUser()];
  for (let n = 0; n < PAGE_SIZE; n++) await report(a, playersApi.report, b);
  await report(b, playersApi.report, a, { reason: 'safety' });
  await report(await server.addYouth(), playersApi.report, await server.addYouth());

  const first = await queue();
  const items = [...first.items, ...(await queue(first.next)).items];
  expect(new Set(items.map(({ id }) => id)).size).toBe(PAGE_SIZE + 2);
  expect(items.map(({ concernsYouth }) => concernsYouth).lastIndexOf(true)).toBe(1);
  const adults = items.slice(2).map(({ createdAt }) => createdAt);
  expect(adults).toEqual(adults.toSorted());
  expect(await operator.call(moderationApi.workload)).toEqual({
    courtClaims: 0,
    reports: PAGE_SIZE + 2,
    youthReports: 2,
    appeals: 0,
  });
  await expect(queue(writeCursor([true, 'soon', 1]))).rejects.toMatchObject({ field: 'cursor' });
});

test('a message is shown among its neighbours until it is removed, which closes all its reports', async () => {
  const [bully, target] = [await server.addYouth({ name: 'Bo Bully' }), await server.addYouth()];
  const said = [];
  for (let n = 1; n <= 8; n++) said.push(await say(server, bully, target, `No. ${n}`));
  await report(target, chatApi.report, said[6]);
  await report(target, chatApi.report, said[6]);

  const [open] = (await queue()).items;
  const { context, otherReports } = await caseOf(open);
  expect(context.map(({ text }) => text)).toEqual(said.slice(1).map(({ text }) => text));
  expect([context[5], otherReports]).toEqual([
    { label: 'Bo Bully', text: 'No. 7', isReported: true },
    1,
  ]);

  await decide(moderationApi.removeContent, open);
  const thread = await target.call(chatApi.messages, { params: { id: said[0].threadId } });
  expect(thread.items.map(({ text }) => text)).not.toContain('No. 7');
  expect((await queue()).items).toEqual([]);
  expect(await caseOf(open)).toMatchObject({ isOpen: false, context: [], excerpt: 'No. 7' });
  expect(await noticesOf(target)).toEqual([expect.stringMatching(/took down what you reported/)]);
  expect(await noticesOf(bully)).toEqual([expect.stringMatching(/removed a message/)]);
  expect((await operator.call(moderationApi.log)).items[0]).toMatchObject({
    text: 'Removed a message by Bo Bully',
    note: 'Checked',
    operatorName: operator.name,
  });
  await expect(decide(moderationApi.closeReport, open)).rejects.toMatchObject({ code: 'conflict' });
});

test('leaving hides nothing from an open report but the name, and the words go when it closes', async () => {
  const [pest, target] = [await server.addUser({ name: 'Zed Quill' }), await server.addUser()];
  await report(
    target,
    chatApi.report,
    await say(server, pest, target, `Pay Zed Quill at ${pest.email}`),
  );
  await server.act((ctx) => deleteAccount(ctx, pest.id));

  const [open] = (await queue()).items;
  const alias = open.accused.name;
  expect(alias).toMatch(/^Former user \w{4}$/);
  const code = alias.slice(-4);
  expect((await caseOf(open)).excerpt).toBe(`Pay [#${code}] at [#${code}]`);
  await decide(moderationApi.closeReport, open);
  expect((await caseOf(open)).excerpt).toBe('');
});

test('a report about an operator or their child is for another operator alone', async () => {
  const accused = await server.addUser();
  await server.act((ctx) => setOperator(ctx, accused.email, true));
  const child = await server.addUser({ age: 15, guardian: accused });
  await report(await server.addUser({ name: 'Rita Reporter' }), playersApi.report, accused);
  await report(await server.addYouth(), playersApi.report, child);
  const { items } = await queue();
  expect(items).toHaveLength(2);

  expect((await accused.call(moderationApi.queue)).items).toEqual([]);
  expect((await accused.call(moderationApi.workload)).reports).toBe(0);
  for (const open of items) {
    const account = await accused.call(accountModerationApi.account, { params: open.accused });
    expect(account.reports).toEqual([]);
    expect((await accused.send(moderationApi.report, { params: open })).status).toBe(404);
    const decision = { params: open, body: { note: 'Rita is wrong' } };
    for (const route of [moderationApi.closeReport, moderationApi.removeContent])
      expect((await accused.send(route, decision)).status).toBe(404);
    await operator.call(moderationApi.closeReport, decision);
  }
  expect(JSON.stringify(await accused.call(moderationApi.log))).not.toContain('Rita');
});
