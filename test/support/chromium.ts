import which from 'which';

// Chromium reads only the last list that it is given, so this one repeats Playwright's own.
const OFF_FOR_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

// For each new context, these start two processes that no test sees, at over a second of CPU.
const UNSEEN = ['SpareRendererForSitePerProcess', 'WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'];

export const chromiumOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [`--disable-features=${[...OFF_FOR_PLAYWRIGHT, ...UNSEEN]}`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
  hasTouch: true,
};
