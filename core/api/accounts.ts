import { z } from 'zod';
import { AGE_BANDS, POOLS } from '../age';
import { LANGUAGES, tError } from '../language';
import { STANDINGS } from './access';
import { city } from './cities';
import { endpoint } from './endpoint';
import { cityId, day, done, id, idParams, line, requiredLine, sport } from './fields';
import { appText, ownText } from './texts';

export const fullName = line(60).refine((name) => /\p{L}/u.test(name), tError('Enter your name.'));
/** An e-mail address or a phone number, as typed. */
export const address = requiredLine(254, tError('Enter your e-mail or phone number.'));
export const email = line(254)
  .toLowerCase()
  .pipe(z.email(tError('Check this e-mail address.')));
export const typedPassword = z.string().min(1, tError('Enter your password.')).max(200);
export const newPassword = z
  .string()
  .min(8, tError('Use at least 8 characters.'))
  .max(200, tError('Use at most 200 characters.'));
export const sixDigitCode = line(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, tError('Enter the six digits.'));

/** The country in which to read a phone number typed without its prefix. */
export const phoneCountry = z
  .string()
  .regex(/^[A-Z]{2}$/)
  .optional();

/** The signed-in user's own account. */
export const account = z.object({
  id,
  name: ownText,
  photoId: id.nullable(),
  email: ownText.nullable(),
  phone: ownText.nullable(),
  birthDate: day,
  /** The metro area of my town. */
  city,
  town: city,
  sports: z.array(sport),
  pool: z.enum(POOLS),
  ageBand: z.enum(AGE_BANDS),
  standing: z.enum(STANDINGS),
  guardianEmail: ownText.nullable(),
  isPlayer: z.boolean(),
  isMember: z.boolean(),
  isOperator: z.boolean(),
  needsFirstRun: z.boolean(),
  /** Of its mail, texts and pushes. Null until one is set. */
  language: z.enum(LANGUAGES).nullable(),
});
export type Account = z.infer<typeof account>;

export const signUpForm = z.object({
  name: fullName,
  address,
  password: newPassword,
  birthDate: day,
  cityId,
  /** Empty for an adult who doesn't play. */
  sports: z.array(sport).max(3),
  guardianEmail: z.union([email, z.literal('')], tError('Check this e-mail address.')).optional(),
});
export type SignUpForm = z.output<typeof signUpForm>;

export const challengeStarted = z.object({ challengeId: id });

/** A browser gets its token as a cookie, and null here. */
export const signedIn = z.object({ account, token: appText.nullable() });
export type SignedIn = z.infer<typeof signedIn>;

export const accountsApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/api/sign-ups',
    summary: 'Start a sign-up, which sends a code to the address',
    access: 'public',
    topics: [],
    body: signUpForm,
    reply: challengeStarted,
  }),
  finishSignUp: endpoint({
    method: 'POST',
    path: '/api/sign-ups/:id/code',
    summary: 'Prove the address and create the account',
    access: 'public',
    topics: [],
    params: idParams,
    body: z.object({ code: sixDigitCode }),
    reply: signedIn,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/api/sessions',
    summary: 'Sign in with a password',
    access: 'public',
    topics: [],
    body: z.object({ address, phoneCountry, password: typedPassword }),
    reply: signedIn,
  }),
  requestCode: endpoint({
    method: 'POST',
    path: '/api/sign-in-codes',
    summary: 'Send a code that signs in or resets the password',
    access: 'public',
    topics: [],
    body: z.object({ address, phoneCountry }),
    reply: challengeStarted,
  }),
  signInWithCode: endpoint({
    method: 'POST',
    path: '/api/sign-in-codes/:id',
    summary: 'Sign in with a code; a new password also ends every other sign-in',
    access: 'public',
    topics: [],
    params: idParams,
    body: z.object({ code: sixDigitCode, newPassword: newPassword.optional() }),
    reply: signedIn,
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/api/sessions/current',
    summary: 'End this sign-in',
    access: 'account',
    topics: [],
    reply: done,
  }),
  me: endpoint({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in account',
    access: 'account',
    topics: ['account'],
    reply: account,
  }),
};
