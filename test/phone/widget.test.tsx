import Bugsnag from '@bugsnag/expo';
import { Refusal } from '@core/api/errors';
import { scheduleApi } from '@core/api/schedule';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { createWidget } from 'expo-widgets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import BackgroundFetch from 'react-native-background-fetch';
import { beginSession, forgetSession } from '@/services/accounts/session';
import { handInParts } from '@/services/parts';
import { showOnWidget, startWidget } from '@/services/widget/widget';
import { sessionRestored } from '@/stores/session';
import { startStandIn } from './standIn';

handInParts({ apiUrl: 'https://letcord.test' });
startWidget();
const wakeApp = jest.mocked(BackgroundFetch.configure).mock.calls[0][1];
const wakeClosedApp = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0][0];

const NOTHING = 'letcord://players';
let standIn, match, link;

/** Where a tap leads: iOS picks from its timeline, and Android shows what was drawn last. */
function shownLink() {
  if (Platform.OS === 'ios') {
    const [timeline] = createWidget().updateTimeline.mock.lastCall;
    return timeline.findLast(({ date }) => date <= new Date()).props.card.link;
  }
  return requestWidgetUpdate.mock.lastCall[0].renderWidget().props.clickActionData.uri;
}

async function linkAt(instant: string) {
  await jest.advanceTimersByTimeAsync(+new Date(instant) - Date.now());
  return shownLink();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00Z') });
  const alarms = new Set();
  jest.mocked(BackgroundFetch.scheduleTask).mockImplementation(async ({ taskId, delay }) => {
    if (!alarms.has(taskId)) setTimeout(() => wakeClosedApp({ taskId, timeout: false }), delay);
    return Boolean(alarms.add(taskId));
  });
  standIn = startStandIn('player');
  match = { ...standIn.recorded(scheduleApi.list).items[0], startsAt: '2027-01-10T18:00:00.000Z' };
  link = `letcord://invites/${match.id}`;
  await sessionRestored;
  await beginSession({ account: standIn.account, token: 'a-token' });
});

test('with no connection, a match at 18:00 shows from a day before until 19:59, not at 20:01', async () => {
  await showOnWidget([match]);
  standIn.isReachable = false;
  expect(await linkAt('2027-01-09T17:59Z')).toBe(NOTHING);
  expect(await linkAt('2027-01-09T18:00Z')).toBe(link);
  expect(await linkAt('2027-01-10T19:59Z')).toBe(link);
  expect(await linkAt('2027-01-10T20:01Z')).toBe(NOTHING);
});

test('the background task learns of a new match, and of its cancellation', async () => {
  jest.setSystemTime(new Date('2027-01-10T12:00Z'));
  standIn.answer(scheduleApi.list, { items: [match] });
  await wakeApp('periodic');
  expect(shownLink()).toBe(link);

  standIn.answer(scheduleApi.list, { items: [] });
  await wakeApp('periodic');
  expect(shownLink()).toBe(NOTHING);
  expect(BackgroundFetch.finish).toHaveBeenLastCalledWith('periodic');
});

test.each([
  ['signing out', forgetSession],
  ['a sign-in ended elsewhere', () => wakeApp('periodic')],
])('%s clears the widget', async (_, end) => {
  standIn.answer(scheduleApi.list, new Refusal('signed_out', 'Sign in to continue.'));
  jest.setSystemTime(new Date('2027-01-10T12:00Z'));
  await showOnWidget([match]);
  expect(shownLink()).toBe(link);
  await end();
  expect(await linkAt('2027-01-10T12:01Z')).toBe(NOTHING);
});

test.each([
  ['restricted', 0, 0],
  ['turned off', 1, 0],
  ['available', 2, 1],
])(
  'a task that can’t start while refresh is %s (%i) sends %i reports',
  async (_, status, reports) => {
    jest.mocked(Bugsnag.notify).mockClear();
    jest.mocked(BackgroundFetch.status).mockResolvedValueOnce(status);
    jest.mocked(BackgroundFetch.configure).mockRejectedValueOnce(new Error(String(status)));
    startWidget();
    await jest.advanceTimersByTimeAsync(0);
    expect(Bugsnag.notify).toHaveBeenCalledTimes(reports);
  },
);
