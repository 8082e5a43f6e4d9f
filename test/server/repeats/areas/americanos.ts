import { americanosApi } from '@core/api/americanos';
import { nextRoundOf, scoreOf, send, startWith } from '../../../support/americanos';
import { at, type Writes } from '../repeater';

export const americanos: Writes = async ({ adult }) => {
  const starter = await adult();
  const started = await startWith(starter);
  await send(starter, started, scoreOf(started, 0, 15));
  await send(starter, started, nextRoundOf(started));
  await starter.call(americanosApi.setLink, at(started, { isOn: true }));
  await starter.call(americanosApi.remove, at(started));
};
