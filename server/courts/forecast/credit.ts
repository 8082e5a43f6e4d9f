import { t } from '@core/language';
import type { Settings } from '../../settings';

/** Open-Meteo's licence asks for this credit. Only the operator knows whose data another server has. */
export function forecastCredit({
  FORECAST_URL,
  FORECAST_CREDIT,
}: Pick<Settings, 'FORECAST_URL' | 'FORECAST_CREDIT'>): string {
  if (!FORECAST_URL) return '';
  const isOpenMeteo = /(^|\.)open-meteo\.com$/.test(new URL(FORECAST_URL).hostname);
  return FORECAST_CREDIT || (isOpenMeteo ? t('Weather data by Open-Meteo.com') : '');
}
