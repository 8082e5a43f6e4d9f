/** Code that the app opens without. A browser fetches it as a script of its own; a phone only runs it later. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { reportCrash } from '../crashes/crashReports';
import { loadAllTexts } from '../language/appLanguage';
import { isOutdated } from './page';

export interface LaterPart<Exports> {
  /** There once `load` has succeeded. */
  loaded?: Exports;
  /** Rejects with a `Refusal` whose reason can be shown, and can then be called again. */
  load: () => Promise<Exports>;
}

/** The server has a new release, and no longer this one's scripts. */
export class Outdated extends Refusal {}

async function explain(error: Error): Promise<never> {
  const wasNotFetched = error instanceof Refusal || error.name === 'AsyncRequireError';
  if (!wasNotFetched) reportCrash(error);
  throw (await isOutdated())
    ? new Outdated('unavailable', t('Letcord has a new version. Try again to open it.'))
    : new Refusal('unavailable', t('This screen couldn’t load. Check your connection.'));
}

export function laterPart<Exports>(importIt: () => Promise<Exports>): LaterPart<Exports> {
  const withTexts = async (): Promise<Exports> =>
    (await Promise.all([importIt(), loadAllTexts()]))[0];
  const part: LaterPart<Exports> = {
    load: async () => (part.loaded ??= await withTexts().catch(explain)),
  };
  return part;
}
