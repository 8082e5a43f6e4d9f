/** `Intl.DateTimeFormat` as it is on a device whose list lacks these zones. */
export function dateTimeFormatWithout(...zones: string[]) {
  return new Proxy(Intl.DateTimeFormat, {
    construct(Real, [locale, options]) {
      if (zones.includes(options?.timeZone)) throw new RangeError('Invalid timezone name!');
      return new Real(locale, options);
    },
  });
}
