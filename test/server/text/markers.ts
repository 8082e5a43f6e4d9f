/** Text that can be traced: each piece has a word of its own, a link and a phone number. */
import type { Endpoint } from '@core/api/endpoint';
import { flattenObject } from 'es-toolkit';
import type { TestUser } from '../../support/server';

const PHONE = '912 345 678';
export const CONTACTS = /zq\.me|912 345 678/gi;

export const markersIn = (text: string) => [
  ...new Set(text.toLowerCase().match(/\bmk\d+q\b/g) ?? []),
];

export function markerPen() {
  let count = 0;
  /** "METHOD /path .field" of each field that has had marked text, and where each marker first went. */
  const filled = new Set<string>();
  const fieldOf = new Map<string, string>();

  function write(user: TestUser, contract: Endpoint, input) {
    for (const [path, value] of Object.entries(flattenObject(input.body))) {
      const field = `${contract.method} ${contract.path} .${path.replace(/\b\d+\b/g, '*')}`;
      if (String(value).match(CONTACTS)) filled.add(field);
      for (const marker of markersIn(String(value))) {
        if (!fieldOf.has(marker)) fieldOf.set(marker, field);
      }
    }
    return user.call(contract, input) as Promise<any>;
  }

  return {
    filled,
    write,
    text: () => `Mk${++count}q zq.me/k ${PHONE}`,
    contact: () => ({ phone: PHONE, email: `mk${++count}q@zq.me` }),
    /** The fields whose text is in this. */
    fieldsIn: (text: string) => markersIn(text).map((marker) => fieldOf.get(marker) ?? 'socket'),
  };
}

export type MarkerPen = ReturnType<typeof markerPen>;
