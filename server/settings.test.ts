import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://db/letcord',
  PUBLIC_URL: 'https://letcord.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@letcord.example',
  OPERATOR_NAME: 'Letcord',
  OPERATOR_ADDRESS: '1 Baseline Road',
  OPERATOR_EMAIL: 'hello@letcord.example',
};

test('names every missing or wrong setting, and none of their values', () => {
  const read = () => readSettings({ DATABASE_URL: 'mysql://root:hunter2@db', PUBLIC_URL: '' });
  expect(read).toThrow(
    /DATABASE_URL: must start with postgres:\/\/\n {2}PUBLIC_URL: is not set\n {2}SMTP_URL: is not set/,
  );
  expect(read).not.toThrow(/hunter2/);
});

test.each([
  ['https://customer-api.open-meteo.com/v1/forecast', '', 'Weather data by Open-Meteo.com'],
  ['https://weather.example/v1/forecast?like=open-meteo.com', '', ''],
  ['https://weather.example/v1/forecast', 'Weather by IPMA', 'Weather by IPMA'],
])('%s with the credit “%s” is credited as “%s”', (FORECAST_URL, FORECAST_CREDIT, shown) => {
  expect(readSettings({ ...REQUIRED, FORECAST_URL, FORECAST_CREDIT }).FORECAST_CREDIT).toBe(shown);
});
