import { courtsApi } from '@core/api/courts';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';
import { addCourt, plainPicture, uploadPhoto } from './anyCourt';
import { clearPicture, pixelBomb, sidewaysPhoto } from './oddPictures';

const server = await serverForFile();
const manager = await server.addUser();

const upload = (count: number) =>
  Promise.all(Array.from({ length: count }, () => uploadPhoto(manager)));
const fetchPhoto = (id: string, who = server.nobody) =>
  who.send(courtsApi.photo, { params: { id }, query: { size: 'large' } });
const photosOf = async ({ params }) => (await manager.call(courtsApi.get, { params })).photoIds;
const setPhotos = ({ params, body }, photoIds: string[]) =>
  manager.call(courtsApi.update, { params, body: { ...body, photoIds } });

test('photos keep their order, the first is the cover, and one left out is deleted', async () => {
  const [a, b, c] = await upload(3);
  const court = await addCourt(manager, { photoIds: [a, b, c] });
  await setPhotos(court, [c, a, c]);
  expect(await manager.call(courtsApi.get, { params: court.params })).toMatchObject({
    coverId: c,
    photoIds: [c, a],
  });
  expect((await fetchPhoto(a)).status).toBe(200);
  expect((await fetchPhoto(b, manager)).status).toBe(404);
  await setPhotos(court, []);
  expect(await photosOf(court)).toEqual([]);
});

test('a photo may be shown by a web app on another origin', async () => {
  const { headers } = await fetchPhoto(await uploadPhoto(manager), manager);
  expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
});

test('a ninth photo is refused, and the eight stay', async () => {
  const nine = await upload(9);
  const court = await addCourt(manager, { photoIds: nine.slice(1) });
  await expect(setPhotos(court, nine)).rejects.toThrow('A court can have at most 8 photos.');
  expect(await photosOf(court)).toEqual(nine.slice(1));
});

test('someone else’s upload and another court’s photo can’t be taken', async () => {
  const [own, elsewhere] = await upload(2);
  const court = await addCourt(manager, { photoIds: [own] });
  const other = await addCourt(manager, { photoIds: [elsewhere] });
  for (const taken of [elsewhere, await uploadPhoto(await server.addUser())]) {
    await expect(setPhotos(court, [taken])).rejects.toThrow('We no longer have photo 1.');
  }
  expect([await photosOf(court), await photosOf(other)]).toEqual([[own], [elsewhere]]);
});

test.each([
  ['text', Buffer.from('Opening hours: 8 to 22'), /isn’t a photo/],
  [
    'a drawing that could hold a script',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /isn’t a photo/,
  ],
  [
    'half a JPEG',
    (await plainPicture('red', 900, 900).jpeg().toBuffer()).subarray(0, 900),
    /isn’t a photo/,
  ],
  ['a pixel bomb', pixelBomb(), /at most 50 megapixels/],
  ['nine megabytes', randomBytes(9 * 2 ** 20), /too large/],
])('%s is refused with its reason', async (_, file, reason) => {
  await expect(uploadPhoto(manager, file)).rejects.toThrow(reason);
});

test('a sideways phone photo comes out upright, without its GPS data', async () => {
  const original = await sidewaysPhoto();
  expect((await sharp(original).metadata()).exif.includes('WGS-84')).toBe(true);
  const response = await fetchPhoto(await uploadPhoto(manager, original), manager);
  const stored = sharp(await response.arrayBuffer());
  const { width, height, exif, xmp } = await stored.metadata();
  expect({ width, height, exif, xmp }).toEqual({ width: 200, height: 400 });
  const [red, , blue] = await stored
    .extract({ left: 180, top: 20, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('the clear parts of a PNG come out white', async () => {
  const response = await fetchPhoto(await uploadPhoto(manager, await clearPicture()), manager);
  const { isOpaque, channels } = await sharp(await response.arrayBuffer()).stats();
  expect([isOpaque, ...channels.map(({ min }) => min > 250)]).toEqual([true, true, true, true]);
});

test('an upload that is never saved is its owner’s alone, and goes after two days', async () => {
  const [saved, unsaved] = await upload(2);
  await addCourt(manager, { photoIds: [saved] });
  await server.sweep();
  expect([(await fetchPhoto(unsaved)).status, (await fetchPhoto(unsaved, manager)).status]).toEqual(
    [404, 200],
  );
  server.clock.advance({ days: 3 });
  await server.sweep();
  expect([(await fetchPhoto(saved)).status, (await fetchPhoto(unsaved, manager)).status]).toEqual([
    200, 404,
  ]);
});
