import { memoize } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util/attempt';

/** Every zone named since Android 8's list of 2017, and an older one that shows the same clock. */
const OLDER_NAMES: Record<string, string | undefined> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function isKnown(timeZone: string | undefined): boolean {
  const [error] = attempt(() => new Intl.DateTimeFormat('en', { timeZone }));
  return timeZone !== undefined && !error;
}

/** The zone under a name that this device knows. Failing that, the device's own zone. */
export const knownZone: (timeZone: string) => string = memoize(
  (timeZone: string): string =>
    [timeZone, OLDER_NAMES[timeZone]].find(isKnown) ??
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
);
