import type { Place } from './distance';

const DEGREES = String.raw`([-+]?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DEGREES}[,~][ +]*${DEGREES}`;

/** A marked spot comes before the middle of the view, which a link may give too. */
const POSITIONS = [
  `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `(?:[?&]ll=|to=ll\\.|geo:|/(?:place|search)/)${PAIR}`,
  `(?:/@|[?&](?:cp|center)=)${PAIR}`,
  String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
  String.raw`^\(?${DEGREES}[,; ] *${DEGREES}\)?$`,
  String.raw`^\(?(-?\d+,\d+)[,;]? +(-?\d+,\d+)\)?$`,
].map((pattern) => new RegExp(pattern));

const ANGLE = String.raw`([\d.]+)° ?(?:([\d.]+)['′’] ?)?(?:([\d.]+)["″”] ?)?`;
const BY_COMPASS = new RegExp(`${ANGLE}([NS])[, +]*${ANGLE}([EW])`);

function angleOf([degrees, minutes = '0', seconds = '0', side]: string[]): number {
  return (+degrees + +minutes / 60 + +seconds / 3600) * ('SW'.includes(side) ? -1 : 1);
}

/** The position written in a map's link, or as coordinates. A shortened link holds none. */
export function readMapLink(pasted: string): Place | null {
  const text = pasted
    .trim()
    .replace(/%(2[0-9A-F]|3A|7E|C2%B0)/gi, (escaped) => decodeURIComponent(escaped))
    .replaceAll('−', '-');
  const decimal = POSITIONS.map((pattern) => text.match(pattern)).find(Boolean);
  const byCompass = text.match(BY_COMPASS);
  const [lat, lng] =
    decimal?.slice(1).map((degrees) => Number(degrees.replace(',', '.'))) ??
    (byCompass ? [byCompass.slice(1, 5), byCompass.slice(5)].map(angleOf) : []);
  return Math.abs(lat) <= 85 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
