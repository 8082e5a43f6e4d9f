import type { Endpoint, InputOf } from '@core/api/endpoint';
import { saveFile } from '../device/share';
import { call } from './client';

/** Saves a route's answer as a file, byte for byte. */
export async function download<E extends Endpoint & { produces: string }>(
  contract: E,
  input: InputOf<E>,
  fileName: string,
): Promise<void> {
  const bytes: unknown = await call(contract, input, { responseType: 'arraybuffer' });
  await saveFile(fileName, contract.produces, new Uint8Array(bytes as ArrayBuffer));
}
