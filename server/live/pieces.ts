/** A notification holds at most 7,999 bytes, so a longer text travels as several. */

// With its label, and at four bytes a character, a piece always fits.
const PIECE = /[^]{1,1990}/gu;

/** Each is labelled with how many follow it, which also keeps PostgreSQL from merging equal ones. */
export function cutIntoPieces(text: string): string[] {
  const pieces = text.match(PIECE) ?? [''];
  return pieces.map((piece, index) => `${pieces.length - 1 - index} ${piece}`);
}

/** Takes pieces in order, and hands on each text once it is whole. */
export function pieceJoiner(onWhole: (text: string) => void): (piece: string) => void {
  let text = '';
  return (piece) => {
    text += piece.slice(piece.indexOf(' ') + 1);
    if (!piece.startsWith('0 ')) return;
    const whole = text;
    text = '';
    onWhole(whole);
  };
}
