import type { Page } from '@playwright/test';
import type { TestServer } from '../support/server';

/** The day after `TUESDAY`. */
export const WEDNESDAY = '2031-03-05T19:00:00Z';

const NAMES = [
  'Ana Silva',
  'Marta Reis',
  'Rui Neves',
  'Inês Costa',
  'Hugo Pinto',
  'Joana Pires',
  'Tomás Alves',
  'Sofia Lopes',
  'Diogo Ramos',
  'Clara Nogueira',
];

export function addPadelPlayers(server: TestServer, count: number) {
  return Promise.all(
    NAMES.slice(0, count).map((name) => server.addUser({ name, sports: ['padel'] })),
  );
}

/** The faces under one of the roster's headings. */
export function faces(page: Page, name: 'In' | 'Waiting list' | 'No answer yet' | 'Out') {
  return page.getByRole('group', { name, exact: true });
}

export function turn(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true }).click();
}
