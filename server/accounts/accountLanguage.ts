/** Words a mail, text or push for its reader, whoever's request or job caused it. */
import { inLanguage } from '../language/inLanguage';
import type { Viewer } from './viewer';

export function inLanguageOf<Result>(
  account: Pick<Viewer, 'language'>,
  work: () => Result,
): Result {
  return inLanguage(account.language ?? 'en', work);
}
