import { expect, test } from 'vitest';
import { forecastCredit } from './credit';

test.each([
  ['https://customer-api.open-meteo.com/v1/forecast', '', 'Weather data by Open-Meteo.com'],
  ['https://weather.example/v1/forecast?like=open-meteo.com', '', ''],
  ['https://weather.example/v1/forecast', 'Weather by IPMA', 'Weather by IPMA'],
])('%s with the credit “%s” is credited as “%s”', (FORECAST_URL, FORECAST_CREDIT, shown) => {
  expect(forecastCredit({ FORECAST_URL, FORECAST_CREDIT })).toBe(shown);
});
