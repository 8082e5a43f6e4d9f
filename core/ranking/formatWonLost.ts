import { t } from '../language';

/** "3 won · 1 lost". */
export function formatWonLost({ won, lost }: { won: number; lost: number }): string {
  return t('{won, plural, other {# won}} · {lost, plural, other {# lost}}', { won, lost });
}
