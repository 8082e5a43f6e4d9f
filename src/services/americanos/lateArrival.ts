import type { Americano, NewPlayer } from '@core/api/americanos';
import type { Person } from '@core/api/fields';
import { foldForSearch } from '@core/text';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export type Arrival = Pick<Person, 'id' | 'name'>;

/** An account is known by its id, and a guest by name. */
export const identityOf = ({ id, name }: Arrival): string => id ?? foldForSearch(name);

const toUuid = (hex: string): string =>
  hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

/** Every phone gives an arrival the same id, so those that add them unaware of each other agree. */
export async function lateArrival(americano: Americano, arrival: Arrival): Promise<NewPlayer> {
  const key = `${americano.id} ${identityOf(arrival)}`;
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, key);
  return { id: toUuid(digest), name: arrival.name, userId: arrival.id };
}
