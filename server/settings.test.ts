import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('names every missing or wrong setting, and none of their values', () => {
  const read = () => readSettings({ DATABASE_URL: 'mysql://root:hunter2@db', PUBLIC_URL: '' });
  expect(read).toThrow(
    /DATABASE_URL: must start with postgres:\/\/\n {2}PUBLIC_URL: is not set\n {2}SMTP_URL: is not set/,
  );
  expect(read).not.toThrow(/hunter2/);
});
