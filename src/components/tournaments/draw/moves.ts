import { t, translatedTable } from '@core/language';
import type { Move } from '@core/tournament';
import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import type { Icon } from '../../common';

export const MOVE_NAMES: Record<Move, string> = translatedTable(() => ({
  up: t('box::Up'),
  down: t('box::Down'),
}));

export const MOVE_ICONS: Record<Move, Icon> = { up: arrowUp, down: arrowDown };
