import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cutIntoPieces, pieceJoiner } from './pieces';

const longText = fc
  .tuple(fc.string({ unit: 'binary' }), fc.nat(3000))
  .map(([text, times]) => text.repeat(times));

test('any texts come through whole, in pieces that PostgreSQL takes and tells apart', () => {
  fc.assert(
    fc.property(fc.array(longText, { maxLength: 3 }), (texts) => {
      const heard = [];
      const join = pieceJoiner((text) => heard.push(text));
      for (const pieces of texts.map(cutIntoPieces)) {
        expect(new Set(pieces).size).toBe(pieces.length);
        for (const bytes of pieces.map((piece) => Buffer.from(piece))) {
          expect(bytes.length).toBeLessThan(8000);
          join(bytes.toString());
        }
      }
      expect(heard).toEqual(texts);
    }),
    { seed: 5 },
  );
});
