import type { Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/logins';
import type { TestServer } from '../support/server';
import { fill, press } from './fixtures';

// A server without a text gateway offers e-mail alone.
const ADDRESS_LABEL = /^E-mail( or phone)?$/;

/** From the welcome screen to a filled form, not yet sent. */
export async function fillSignUp(page: Page, person: Parameters<typeof fillSignUpForm>[1]) {
  await press(page, 'Create account');
  await fillSignUpForm(page, person);
}

export async function fillSignUpForm(
  page: Page,
  { name, email, birthDate = '1990-05-17', town = '' },
) {
  await fill(page, 'Full name', name);
  await fill(page, ADDRESS_LABEL, email);
  await fill(page, 'Password', DEMO_PASSWORD);
  await fill(page, 'Date of birth', birthDate);
  await press(page, 'City');
  await fill(page, 'Search cities', town || 'Lisboa');
  await press(page, new RegExp(`${town || 'Lisbon'}.*Portugal`));
}

export async function finishSignUp(page: Page, server: TestServer, email: string) {
  await press(page, 'Continue');
  await fill(page, 'Six-digit code', await server.takeCode(email));
  await press(page, 'Create account');
}

export async function signIn(page: Page, email: string, password = DEMO_PASSWORD) {
  await press(page, 'Sign in');
  await fill(page, ADDRESS_LABEL, email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
}
