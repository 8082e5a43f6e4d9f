import { MAIL_AFTER_MINUTES } from '@core/notices';
import { subMinutes } from 'date-fns/subMinutes';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startLocalServer } from '../../dev/server/localServer';
import { askToConnect } from '../support/contacts';
import { anaAndMarta } from '../support/invites';
import { reservePort } from '../support/reservePort';
import { serverForFile } from './serverForFile';

/** A past one, since the queue runs the sweep once PostgreSQL's clock has reached it. */
const MINUTE = new Date('2026-01-07T10:00:00Z');

const server = await serverForFile();

test('with the real parts, a server sweeps by itself as the minute turns', async () => {
  server.clock.set(subMinutes(MINUTE, MAIL_AFTER_MINUTES + 10));
  const [ana, marta] = await anaAndMarta(server);
  await askToConnect(ana, marta);
  // Either server may take the job that the real one queues.
  server.clock.set(MINUTE);

  vi.setSystemTime(+MINUTE - 50);
  onTestFinished(() => void vi.useRealTimers());
  const real = await startLocalServer(
    {
      DATABASE_URL: server.databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(await reservePort()),
      PUBLIC_URL: server.url,
      LOG_LEVEL: 'error',
    },
    server.inbox,
  );
  onTestFinished(real.stop);
  vi.setSystemTime(MINUTE);

  expect((await server.takeMail(marta.email)).subject).toBe('Ana Silva wants to connect.');
});
