/** Distances and weather in the units of the device's region. */
/* eslint-disable letcord/translated-text -- unit symbols are the same in every language */
import type { DayWeather } from '@core/forecast';
import { currentLocale } from '@core/language';
import { getLocales } from 'expo-localization';

const METRES_IN_MILE = 1609.344;
const METRES_IN_FOOT = 0.3048;
const MM_IN_INCH = 25.4;

// Browsers state no measurement system, so the region decides there.
function usesMiles(): boolean {
  const { measurementSystem, regionCode } = getLocales()[0];
  return measurementSystem ? measurementSystem !== 'metric' : /^(US|GB)$/.test(regionCode ?? '');
}

const usesFahrenheit = (): boolean => getLocales()[0].temperatureUnit === 'fahrenheit';

const figure = (value: number, decimals: number = 0): string =>
  value.toLocaleString(currentLocale(), { maximumFractionDigits: decimals });

export function formatDistance(metres: number): string {
  if (usesMiles()) {
    const miles = metres / METRES_IN_MILE;
    return miles < 0.1 ? `${figure(metres / METRES_IN_FOOT)} ft` : `${figure(miles, 1)} mi`;
  }
  return metres < 1000 ? `${figure(metres)} m` : `${figure(metres / 1000, 1)} km`;
}

/** The longest distance within these metres that reads as 1, 2 or 5 and zeros. */
export function roundDistanceWithin(metres: number): number {
  const imperialUnit = metres < METRES_IN_MILE / 10 ? METRES_IN_FOOT : METRES_IN_MILE;
  const unit = usesMiles() ? imperialUnit : 1;
  const power = unit * 10 ** Math.floor(Math.log10(metres / unit));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}

export function formatTemperature(celsius: number): string {
  return `${Math.round(usesFahrenheit() ? celsius * 1.8 + 32 : celsius)}°`;
}

export function formatWind(kmh: number): string {
  return usesMiles() ? `${figure((kmh * 1000) / METRES_IN_MILE)} mph` : `${figure(kmh)} km/h`;
}

/** The chance of rain where the forecast gives one, or else the amount. */
export function formatRain({ rainPercent, rainMm }: DayWeather): string | null {
  if (rainPercent !== null) return `${figure(rainPercent)}%`;
  if (rainMm === null) return null;
  return usesFahrenheit() ? `${figure(rainMm / MM_IN_INCH, 2)} in` : `${figure(rainMm, 1)} mm`;
}
