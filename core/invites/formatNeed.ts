import { t } from '../language';
import type { Discipline } from '../profile';

export function formatNeed(discipline: Discipline, places: number): string {
  if (places > 1)
    return t('{count, plural, one {Needs # player} other {Needs # players}}', { count: places });
  return discipline === 'doubles' ? t('Needs a fourth') : t('Needs an opponent');
}
