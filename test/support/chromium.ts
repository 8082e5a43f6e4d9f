import which from 'which';

export const chromiumOptions = {
  // The headless shell is the same engine without a window's parts, and starts pages sooner.
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium'),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  hasTouch: true,
};
