import { mirrorApi } from '@core/api/mirror';
import type { Page } from '@playwright/test';
import { addDemoMirror } from '../../dev/demo/mirror';
import { drawFilm } from '../support/mirror/drawnFilm';
import { chromiumFilming, MAY_FILM } from '../support/mirror/fakeCamera';
import { expect, press, shown, snap, test, POSE_RUNTIME_NOTES } from './fixtures';
import { storedOnDevice } from './storedOnDevice';

const FILM = '.cache/made-up-player.mjpeg';

test.use({
  launchOptions: chromiumFilming(FILM),
  // LiteRT writes its start-up log as errors.
  expectedNotes: POSE_RUNTIME_NOTES,
});
test.beforeAll(() => drawFilm(FILM, ['forehand', 'serve']));

const PATIENTLY = { timeout: 60_000 };
const tally = (page: Page) => page.getByRole('group', { name: /^\d+ strokes?$/ });
const countOn = async (page: Page) => parseInt(await tally(page).getAttribute('aria-label'));

async function seeAnotherStroke(page: Page) {
  const before = await countOn(page);
  await expect.poll(() => countOn(page), PATIENTLY).toBeGreaterThan(before);
}

/** Lets a test take the microphone away, as a phone call would. */
function microphoneWithPlug() {
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  const plug = { isIn: true, tracks: [] };
  Object.assign(window, { plug });
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    if (wanted.audio && !plug.isIn) throw new DOMException('In use', 'NotReadableError');
    const stream = await open(wanted);
    plug.tracks.push(...stream.getTracks());
    return stream;
  };
}

test('a session counts strokes through a microphone gap, to its summary @mirror', async ({
  server,
  open,
}) => {
  const player = await server.addUser();
  const page = await open(player, '/profile', MAY_FILM);
  await page.evaluate(microphoneWithPlug);
  const modelLoads = () =>
    page.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => /tflite|litert/.test(name))
          .length,
    );

  await press(page, 'Court mirror');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  expect(await modelLoads()).toBe(0);
  await snap(page, 'mirror-empty');
  await press(page, 'New session');
  await expect(page.getByRole('radio', { name: 'Right hand' })).toBeChecked();
  await snap(page, 'mirror-setup');
  await press(page, 'Start session');

  await expect(shown(page, 'Following you')).toBeVisible(PATIENTLY);
  expect(await modelLoads()).toBeGreaterThan(0);
  await expect(page.getByRole('img', { name: /^[1-9]\d* forehands?$/ })).toBeVisible(PATIENTLY);
  await expect(page.getByRole('img', { name: /^[1-9]\d* serves?$/ })).toBeVisible(PATIENTLY);
  await snap(page, 'mirror-live');

  await page.evaluate(() => {
    window.plug.isIn = false;
    for (const track of window.plug.tracks) if (track.kind === 'audio') track.stop();
  });
  await expect(shown(page, 'Restarting microphone')).toBeVisible();
  await seeAnotherStroke(page);
  await page.evaluate(() => (window.plug.isIn = true));
  await expect(shown(page, 'Listening')).toBeVisible();

  await press(page, 'Pause');
  await expect
    .poll(() =>
      page.evaluate(() => window.plug.tracks.every((track) => track.readyState === 'ended')),
    )
    .toBe(true);
  await snap(page, 'mirror-paused');
  const counted = await countOn(page);
  await press(page, 'End session');
  await expect(shown(page, 'Longest rally')).toBeVisible();
  expect(await countOn(page)).toBe(counted);

  const id = page.url().split('/').at(-1);
  await expect(shown(page, 'Kept on this device')).toBeHidden();
  const saved = await player.call(mirrorApi.get, { params: { id } });
  expect(saved).toMatchObject({ hadMicrophone: true, micGaps: 1 });
  expect(saved.strokes).toHaveLength(counted);
  await snap(page, 'mirror-summary');
});

test('a session on the camera alone survives a reload without a server, and uploads later @mirror', async ({
  server,
  open,
}) => {
  const player = await server.addUser();
  const page = await open(player, '/mirror', {
    permissions: ['camera'],
    serviceWorkers: 'allow',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  // Until the reload, frames are read as in a browser that gives only a canvas.
  await page.evaluate(() => delete window.VideoFrame);
  await press(page, 'New session');
  await expect(shown(page, 'the camera counts alone')).toBeVisible();
  await snap(page, 'mirror-setup-dark');
  await press(page, 'Start session');
  await expect(shown(page, 'Camera only')).toBeVisible(PATIENTLY);
  await press(page, 'Follow the player here');
  await seeAnotherStroke(page);
  await seeAnotherStroke(page);

  await server.restart(async () => {
    await page.reload();
    expect(await countOn(page)).toBeGreaterThan(0);
    await seeAnotherStroke(page);
    await snap(page, 'mirror-live-dark');
    await press(page, 'Back');
    await press(page, 'End and save');
    await expect(shown(page, 'Kept on this device')).toBeVisible();
  });

  await expect(shown(page, 'Kept on this device')).toBeHidden(PATIENTLY);
  const { items } = await player.call(mirrorApi.list);
  expect(items).toHaveLength(1);
  const saved = await player.call(mirrorApi.get, { params: items[0] });
  expect(saved.strokes).toHaveLength(await countOn(page));
});

test('a paused session stays paused after a reload; ended and deleted offline, it stays deleted @mirror', async ({
  server,
  open,
}) => {
  const player = await server.addUser();
  const onServer = async () => (await player.call(mirrorApi.list)).items;
  const page = await open(player, '/mirror/new', MAY_FILM);
  await press(page, 'Start session');
  await press(page, 'Pause');
  await expect(shown(page, 'The camera and microphone are off.')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toContain('pauseReason');

  await page.addInitScript(microphoneWithPlug);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeEnabled();
  await expect.poll(onServer).toHaveLength(1);
  expect(await page.evaluate(() => window.plug.tracks)).toEqual([]);

  await server.restart(async () => {
    await press(page, 'End session');
    await press(page, 'Delete session');
    await press(page, 'Delete');
    await expect(page).toHaveURL(/\/mirror$/);
  });
  await expect.poll(onServer, PATIENTLY).toEqual([]);
  await expect(shown(page, 'No sessions yet')).toBeVisible();
});

test('on its side, the phone shows the picture, the count, a warning and the controls @mirror', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/mirror/new', {
    ...MAY_FILM,
    viewport: { width: 844, height: 390 },
  });
  // Four frames a second, as on a phone that can't keep up.
  await page.evaluate(() => {
    const { requestVideoFrameCallback } = HTMLVideoElement.prototype;
    HTMLVideoElement.prototype.requestVideoFrameCallback = function (onFrame) {
      return setTimeout(() => requestVideoFrameCallback.call(this, onFrame), 250);
    };
    speechSynthesis.speak = (utterance) => {
      window.said = utterance.text;
      utterance.dispatchEvent(new Event('end'));
    };
  });
  const whole = { ratio: 0.99 };
  await expect(page.locator('video')).toBeInViewport(whole);
  await snap(page, 'mirror-setup-sideways');
  await press(page, 'Start session');

  const warning = page.getByRole('alert').filter({ hasText: 'Phone too busy' });
  await expect(warning).toBeInViewport({ ...whole, ...PATIENTLY });
  const button = (name: string) => page.getByRole('button', { name });
  for (const part of [page.locator('video'), tally(page), button('Pause'), button('End session')])
    await expect(part).toBeInViewport(whole);
  await snap(page, 'mirror-live-sideways');

  const cameraId = () => page.locator('video').evaluate((video) => video.srcObject.id);
  const camera = await cameraId();
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(() => storedOnDevice(page), PATIENTLY).toMatch(/slow\W+\d{5}/);
  expect(await cameraId()).toBe(camera);
  await expect
    .poll(() => page.evaluate(() => window.said), PATIENTLY)
    .toMatch(/too busy|can’t see/);
  await snap(page, 'mirror-live-busy');

  await press(page, 'End session');
  await expect(shown(page, 'the phone couldn’t keep up')).toBeVisible();
  await snap(page, 'mirror-summary-busy');
});

test('a refused camera is explained, and can be allowed afterwards @mirror', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/mirror/new', { permissions: [] });
  await expect(page.getByRole('alert')).toContainText(/without the camera.*settings/);
  await expect(page.getByRole('button', { name: 'Start session' })).toBeHidden();
  await snap(page, 'mirror-refused');

  await page.context().grantPermissions(MAY_FILM.permissions);
  await press(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Start session' })).toBeVisible();
});

test('a past session can be opened and deleted @mirror', async ({ server, open }) => {
  const [player, other] = [await server.addUser(), await server.addUser()];
  await server.act((ctx) => addDemoMirror(ctx, { player, member: other, youth: other }));
  const page = await open(player, '/mirror');
  const tiles = page.getByRole('button', { name: /\d+ strokes/ });
  await expect(tiles).toHaveCount(5);
  await snap(page, 'mirror-list');

  await tiles.first().click();
  await expect(shown(page, 'Strokes by type')).toBeVisible();
  await snap(page, 'mirror-past');
  await press(page, 'Delete session');
  await press(page, 'Delete');
  await expect(tiles).toHaveCount(4);
});

test('a camera that opens after its screen was left is turned off @mirror', async ({
  server,
  open,
}) => {
  const page = await open(await server.addUser(), '/mirror', MAY_FILM);
  await page.evaluate(() => {
    const openCamera = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await openCamera(wanted);
      await new Promise((release) => Object.assign(window, { held: { stream, release } }));
      return stream;
    };
  });
  await press(page, 'New session');
  await expect.poll(() => page.evaluate(() => 'held' in window)).toBe(true);
  await press(page, 'Back');
  await expect(shown(page, 'No sessions yet')).toBeVisible();
  await page.evaluate(() => window.held.release());
  await expect.poll(() => page.evaluate(() => window.held.stream.active)).toBe(false);
});

/** Grants a wake lock as Safari does: during a tap, or once one has been granted in a tap. */
function safariWakeLock() {
  let isAllowed = false;
  Object.assign(window, { locksHeld: 0 });
  navigator.wakeLock.request = async () => {
    isAllowed ||= window.event?.type === 'click';
    if (!isAllowed) throw new DOMException('Permission was denied', 'NotAllowedError');
    window.locksHeld++;
    return { release: () => window.locksHeld-- };
  };
}

test('a double tap starts one session, which keeps the screen on in Safari @mirror', async ({
  server,
  open,
}) => {
  const player = await server.addUser();
  const page = await open(player, '/mirror/new', MAY_FILM);
  const start = page.getByRole('button', { name: 'Start session' });
  const { x, y, width, height } = await start.boundingBox();
  await page.evaluate(safariWakeLock);

  const tapWhereEndWillBe = () => page.mouse.click(x + 0.8 * width, y + height / 2);
  // No time passes between the taps, however slow the machine.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapWhereEndWillBe();
  await expect(shown(page, 'End session')).toBeVisible();
  await tapWhereEndWillBe();
  await page.clock.resume();
  await expect(shown(page, /Looking for you|Following you/)).toBeVisible(PATIENTLY);
  expect((await player.call(mirrorApi.list)).items).toEqual([]);
  expect(await page.evaluate(() => window.locksHeld)).toBeGreaterThan(0);

  await press(page, 'Pause');
  await expect.poll(() => page.evaluate(() => window.locksHeld)).toBe(0);
});
