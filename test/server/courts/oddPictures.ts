import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { plainPicture } from './anyCourt';

/** As a phone held upright saves it: on its side, with a note to turn it. Upright, its top is red. */
export function sidewaysPhoto() {
  return plainPicture('red', 200, 200)
    .extend({ right: 200, background: 'blue' })
    .withMetadata({ orientation: 6 })
    .withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1', GPSMapDatum: 'WGS-84' },
    })
    .jpeg()
    .toBuffer();
}

const uint32 = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');

function chunk(type: string, ...parts: Buffer[]) {
  const content = Buffer.concat([Buffer.from(type), ...parts]);
  return [uint32(content.length - 4), content, uint32(crc32(content))];
}

/** A valid PNG of 50 kB and 400 megapixels. Written by hand, since an encoder would need them all. */
export function pixelBomb() {
  const side = 20_000;
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    ...chunk('IHDR', uint32(side), uint32(side), Buffer.from([1, 0, 0, 0, 0])),
    ...chunk('IDAT', deflateSync(Buffer.alloc((side / 8 + 1) * side))),
    ...chunk('IEND'),
  ]);
}

export function clearPicture() {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  return sharp({ create: { width: 30, height: 20, channels: 4, background } })
    .png()
    .toBuffer();
}
