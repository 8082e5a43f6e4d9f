/** Every kind of entry in the operators' log. Kinds and their values are stored, so renaming one takes a migration. */
import { currentLocale, t } from '@core/language';
import { formatMoney, type Money } from '@core/money';

const ACTIONS = {
  accountSuspended: (name: string) => t('Suspended {name}', { name }),
  accountRestored: (name: string) => t('Restored {name}', { name }),
  accountDeleted: (name: string) => t('Deleted the account of {name}', { name }),
  appealAnswered: (name: string) => t('Answered {name}', { name }),
  birthDateConfirmed: (name: string) => t('Confirmed the birth date of {name}', { name }),
  birthDateCorrected: (name: string) => t('Corrected the birth date of {name}', { name }),
  operatorAdded: (name: string) => t('Made {name} an operator', { name }),
  operatorRemoved: (name: string) => t('Took the operator role from {name}', { name }),
  profileRemoved: (name: string) => t('Removed a photo and profile text by {name}', { name }),
  messageRemoved: (name: string) => t('Removed a message by {name}', { name }),
  courtRemoved: (name: string) => t('Removed a court listed by {name}', { name }),
  reviewRemoved: (name: string) => t('Removed a review by {name}', { name }),
  replyRemoved: (name: string) => t('Removed a reply by {name}', { name }),
  matchVoided: (name: string) => t('Voided a match played by {name}', { name }),
  eventRemoved: (name: string) => t('Removed a tournament by {name}', { name }),
  groupRemoved: (name: string) => t('Removed a group hosted by {name}', { name }),
  courtHandedOver: (name: string) => t('Handed a court to {name}', { name }),
  courtClaimDeclined: (name: string) => t('Declined a court claim by {name}', { name }),
  reportClosed: () => t('Closed a report'),
  reportAboutUserClosed: (name: string) => t('Closed a report about {name}', { name }),
  membershipTakenBack: (name: string) => t('Took back the membership given to {name}', { name }),
  clubEventPublished: () => t('Published a members’ event'),
  clubEventChanged: () => t('Changed a members’ event'),
  clubEventCancelled: () => t('Cancelled a members’ event'),
  perkPublished: () => t('Published a perk'),
  perkChanged: () => t('Changed a perk'),
  perkRemoved: () => t('Removed a perk'),
  leagueFeeDropped: () => t('Made leagues free to organise'),
  leagueFeeMarkedPaid: () => t('Marked a league’s fee as paid'),
  leagueFeeMarkedUnpaid: () => t('Marked a league’s fee as unpaid'),
  /** Migrated entries hold the price as it was written. */
  leagueFeeSet: (_: string, { price }: { price: Money | string }) =>
    t('Set the league fee to {price}', {
      price: typeof price === 'string' ? price : formatMoney(price, currentLocale()),
    }),
  membershipGiven: (name: string, { months }: { months: number }) =>
    t('{months, plural, other {Gave {name} a #-month membership}}', { name, months }),
};

const STORED_ACTIONS = {
  ...ACTIONS,
  /** A sentence that no release wrote, such as one inserted by hand. */
  verbatim: (_: string, { text }: { text: string }) => text,
};

export type StoredActionKind = keyof typeof STORED_ACTIONS;
type ActionKind = keyof typeof ACTIONS;
type ValuesOf<Kind extends ActionKind> = Parameters<(typeof ACTIONS)[Kind]>[1];

/** A kind that takes no values. */
export type PlainActionKind = {
  [Kind in ActionKind]: ValuesOf<Kind> extends undefined ? Kind : never;
}[ActionKind];

export type ActionContent =
  | { kind: PlainActionKind }
  | { [Kind in ActionKind]: { kind: Kind; values: ValuesOf<Kind> } }[Exclude<
      ActionKind,
      PlainActionKind
    >];

/** In the current language. The name is that of the account that it concerned. */
export function wordAction(
  { kind, values }: { kind: StoredActionKind; values: object },
  name: string = t('someone'),
): string {
  return STORED_ACTIONS[kind](name, values as never);
}
