import { ADULT_AGE, ageOn, YOUNGEST_AGE } from '../age';
import type { SignUpForm } from '../api/accounts';
import { Refusal } from '../api/errors';
import { t } from '../language';
import type { Day } from '../time';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const CODES_PER_DAY = 10;
/** How long the old address can undo a change of address. */
export const ADDRESS_UNDO_DAYS = 7;

export const mailboxOf = (email: string): string =>
  email
    .trim()
    .toLowerCase()
    .replace(/\+[^@]*@/, '@');

/** Plus-aliases reach the same inbox, so they count as one address. */
export function isSameMailbox(a: string, b: string): boolean {
  return mailboxOf(a) === mailboxOf(b);
}

export function sharedMailbox(): Refusal {
  return new Refusal('invalid', t('Your guardian needs an address of their own.'), 'guardianEmail');
}

/** Why someone of this age can't sign up with these details, or null when they can. */
export function signUpRefusal(
  form: Pick<SignUpForm, 'address' | 'birthDate' | 'guardianEmail' | 'sports'>,
  today: Day,
): Refusal | null {
  const age = ageOn(today, form.birthDate);
  if (age < 0) return new Refusal('invalid', t('This date is in the future.'), 'birthDate');
  if (age < YOUNGEST_AGE) {
    return new Refusal(
      'invalid',
      t('You must be at least {age} to use Letcord.', { age: YOUNGEST_AGE }),
      'birthDate',
    );
  }
  if (age >= ADULT_AGE) return null;
  if (!form.guardianEmail) {
    return new Refusal(
      'invalid',
      t('Under {age}, you need a guardian’s e-mail to sign up.', { age: ADULT_AGE }),
      'guardianEmail',
    );
  }
  if (isSameMailbox(form.guardianEmail, form.address)) return sharedMailbox();
  return form.sports.length === 0
    ? new Refusal('invalid', t('Choose at least one sport.'), 'sports')
    : null;
}
