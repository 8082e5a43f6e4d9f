import { courtsApi } from '@core/api/courts';
import sharp from 'sharp';
import { addCourt } from '../server/courts/anyCourt';
import { clearPicture, pixelBomb, sidewaysPhoto } from '../server/courts/oddPictures';
import { choose, file, fillEssentials, photoFile, pickFiles, standingAt } from './courtEditor';
import { expect, fill, press, shown, snap, test } from './fixtures';
import { moveTo } from './moveTo';

async function onlyCourtOf(manager) {
  const [params] = (await manager.call(courtsApi.mine)).items;
  return manager.call(courtsApi.get, { params });
}

test('a court is published with photos, found, rated and hidden @courts', async ({
  server,
  open,
}) => {
  const manager = await server.addUser();
  const editor = await open(manager, '/courts');
  await press(editor, 'List the first court');
  await choose(editor, 'switch', 'I manage this court');
  await fillEssentials(editor, 'Jamor Courts');
  await pickFiles(editor, file(await clearPicture(), 'image/png'), file(await sidewaysPhoto()));
  await press(editor, 'Move photo 2 up');
  await press(editor, 'Publish');
  await expect(editor.getByRole('alert').last()).toHaveText('Give the court’s position.');

  await fill(editor, 'Map link or coordinates', 'https://maps.apple.com/?ll=38.71,-9.25');
  await fill(editor, 'Price per hour (EUR)', '18,00');
  await press(editor, 'Add opening hours');
  await choose(editor, 'switch', 'Run an offer');
  await fill(editor, 'Offer', 'Second hour free');
  await choose(editor, 'switch', 'Club partner');
  await press(editor, 'Publish');
  await expect(shown(editor, 'Your court is published.')).toBeVisible();

  const court = await onlyCourtOf(manager);
  expect(court.pin).toEqual({ lat: 38.71, lng: -9.25 });
  const cover = await manager.send(courtsApi.photo, { params: { id: court.coverId }, query: {} });
  expect(await sharp(await cover.arrayBuffer()).metadata()).toMatchObject({
    width: 200,
    height: 400,
  });
  const logo = await manager.send(courtsApi.photo, {
    params: { id: court.photoIds[1] },
    query: {},
  });
  expect(
    Math.min(
      ...(await sharp(await logo.arrayBuffer())
        .raw()
        .toBuffer()),
    ),
  ).toBeGreaterThan(250);

  const page = await open(await server.addUser({ name: 'Ana Silva' }), '/courts');
  await fill(page, 'Find a court', 'jamor');
  await press(page, /Jamor Courts.*€18 an hour.*Club €16.20.*Second hour free/);
  await press(page, 'Next photo');
  await expect(shown(page, '2 / 2')).toBeVisible();
  await press(page, 'Enlarge photo 2');
  await expect(page.getByRole('dialog').getByAltText('Photo 2 of 2')).toBeInViewport();
  await snap(page, 'court-photo');
  await press(page, 'Close');
  await expect(shown(page, '+351 21 000 0001')).toBeVisible();
  await press(page, 'Rate this court');
  await fill(page, 'Your review (optional)', 'A true bounce.');
  await press(page, 'Save rating');
  await expect(shown(page, 'Choose your stars.')).toBeVisible();
  await choose(page, 'radio', '4 stars');
  await press(page, 'Save rating');
  await expect(page.getByRole('img', { name: '4.0 stars from 1 rating' })).toBeVisible();

  await press(editor, 'Reply');
  await fill(editor, 'Your reply', 'Come again!');
  await press(editor, 'Save reply');
  await expect(shown(page, 'Come again!')).toBeVisible();
  await moveTo(page, `/courts/${court.id}/edit`);
  await expect(shown(page, 'Only its manager can change this court.')).toBeVisible();

  await press(editor, 'Edit court');
  await choose(editor, 'switch', 'Published');
  await press(editor, 'Save as hidden');
  await expect(shown(editor, 'This court is hidden.')).toBeVisible();
  expect(await onlyCourtOf(manager)).toMatchObject({
    photoIds: court.photoIds,
    hours: court.hours,
    offer: court.offer,
  });
  await moveTo(page, '/courts');
  await expect(shown(page, 'No courts in Lisbon yet')).toBeVisible();
});

test('the editor refuses what it can’t take, and loses nothing @courts', async ({
  server,
  open,
}) => {
  await addCourt(await server.addUser(), {
    name: 'Graça Court',
    pin: { lat: 38.718, lng: -9.131 },
  });
  const manager = await server.addUser();
  const page = await open(manager, '/courts/new', standingAt(38.7182, -9.1312));
  await fillEssentials(page, 'Hilltop Tennis');
  await press(page, 'I’m here now');
  await expect(shown(page, 'This court may be listed already.')).toBeVisible();
  await snap(page, 'court-lookalike');
  await press(page, /Graça Court/);
  await expect(shown(page, 'Contact the manager')).toBeVisible();
  await press(page, 'Back');

  await pickFiles(page, file(Buffer.from('Prices'), 'text/plain'));
  await expect(shown(page, 'That file isn’t a photo we can read.')).toBeVisible();
  await page.context().route('**/api/court-photos', (route) => route.abort(), { times: 1 });
  await pickFiles(
    page,
    await photoFile('teal'),
    file(Buffer.from('Prices')),
    file(pixelBomb(), 'image/png'),
  );
  await expect(page.getByRole('alert')).toHaveText([/can’t reach/, /isn’t a photo/, /too large/]);
  await press(page, 'Publish');
  await expect(shown(page, 'Photo 1 isn’t uploaded.')).toBeVisible();
  await snap(page, 'court-bad-photos');
  await press(page, 'Retry photo 1');
  await press(page, 'Remove photo 3');
  await press(page, 'Remove photo 2');
  await pickFiles(page, ...Array(8).fill(await photoFile('navy')));
  await expect(shown(page, 'A court can have at most 8 photos. We left out 1.')).toBeVisible();

  await fill(page, 'Phone', '21 00');
  await press(page, 'Publish');
  await expect(shown(page, 'Check this phone number.')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await fill(page, 'Phone', '210000001');
  await press(page, 'Publish');
  await expect(shown(page, '1 / 8')).toBeVisible();
  expect(await onlyCourtOf(manager)).toMatchObject({
    name: 'Hilltop Tennis',
    pin: { lat: 38.7182, lng: -9.1312 },
  });
});

test('a youth asks their guardian, rates with stars only and manages nothing @courts', async ({
  server,
  open,
}) => {
  await addCourt(await server.addUser(), { name: 'Jamor Courts', isPartner: true });
  const page = await open(await server.addYouth(), '/courts');
  await press(page, /Jamor Courts/);
  await press(page, 'Ask my guardian');
  await expect(shown(page, 'Guardian asked')).toBeVisible();
  await press(page, 'Rate this court');
  await choose(page, 'radio', '5 stars');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await snap(page, 'court-youth');
  await press(page, 'Save rating');
  await expect(shown(page, 'Edit my rating')).toBeVisible();
  await expect(page.getByText(/desk@example|List a court|10% off/)).toHaveCount(0);
  await press(page, 'Invite to play here');
  await expect(page).toHaveURL(/invite\?courtId=/);
});
