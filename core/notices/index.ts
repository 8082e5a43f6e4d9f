/** An unseen notice is mailed after this long. */
export const MAIL_AFTER_MINUTES = 15;
export const NOTICES_KEPT_DAYS = 90;

/** A link that has an id leads to one thing, whose screen says all that its notices do. */
export const ID_IN_LINK = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;

/** An instant, and the zone on whose clock it is told. */
export interface LocalInstant {
  at: string;
  timeZone: string;
}

interface Worded {
  wording: string;
  actor: { name: string } | null;
  when: LocalInstant | null;
}

/** Fills in "{name}" and "{when}" in one pass, so that a name can't be read as either. */
export function noticeText(
  { wording, actor, when }: Worded,
  formatWhen: (at: string, timeZone: string) => string,
): string {
  const values: Record<string, string | undefined> = {
    '{name}': actor?.name,
    '{when}': when ? formatWhen(when.at, when.timeZone) : undefined,
  };
  return wording.replace(/\{(name|when)\}/g, (mark) => values[mark] ?? mark);
}
