import type { Parts } from '@server/parts';
import type { Settings } from '@server/settings';

export function localForecastParts(_settings: Settings): Partial<Parts> {
  return {};
}
