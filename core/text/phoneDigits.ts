const FEWEST_PHONE_DIGITS = 7;

export const digitsOf = (text: string): string => text.replace(/\P{Nd}/gu, '');

/** Enough for a phone number, in any script and whatever stands between them. */
export const hasPhoneDigits = (text: string): boolean =>
  digitsOf(text).length >= FEWEST_PHONE_DIGITS;
