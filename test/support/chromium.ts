import which from 'which';

export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  hasTouch: true,
};
