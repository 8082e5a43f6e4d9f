import { uniq } from 'es-toolkit/array';
import { fixtureFedBy, type Draw, type Source } from './draw';
import { DrawReader } from './DrawReader';

/** The fixtures that must be over before this one starts, as the draw now stands. */
export function feedersOf(draw: Draw, no: number): number[] {
  function behind(source: Source): number[] {
    switch (source.kind) {
      case 'entrant':
      case 'bye':
        return [];
      case 'place':
        return draw.fixtures.flatMap(({ group }, at) => (group === source.group ? at : []));
      case 'first-loser': {
        const first = new DrawReader(draw).firstMatchFrom(source.fixture).no;
        // Whoever loses a semi-final as their first match plays for third place too.
        const thirdPlace = fixtureFedBy(draw, 'loser', first);
        return thirdPlace === undefined ? [first] : [first, thirdPlace];
      }
      default:
        return [source.fixture];
    }
  }
  const { a, b } = draw.fixtures[no];
  return uniq([a, b].flatMap(behind));
}
