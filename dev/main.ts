/** `npm run dev`: database, demo city, API, inbox and Expo, until Ctrl-C. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { loadDemoCity } from './demo/loadDemoCity';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { readPorts } from './ports';
import { ensureDatabase } from './server/databases';
import { openInbox } from './server/inbox';
import { serveInboxPage } from './server/inboxPage';
import { startLocalServer } from './server/localServer';
import { writePageToExpo } from './server/pageToExpo';

function ownAddresses(): string[] {
  return Object.values(networkInterfaces()).flatMap((entries = []) =>
    entries.filter(({ family }) => family === 'IPv4').map(({ address }) => address),
  );
}

async function main(): Promise<void> {
  const ports = await readPorts();
  const named = process.env.DATABASE_URL && new URL(process.env.DATABASE_URL).pathname.slice(1);
  const databaseUrl = await ensureDatabase(named || 'letcord_dev');
  console.log('Preparing the database. The first start also loads the cities and a demo.');

  const inbox = await openInbox(({ to, text }) => console.log(`\n✉ ${to}: ${text}\n`));
  const server = await startLocalServer(
    {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(ports.api),
      PUBLIC_URL: `http://localhost:${ports.api}`,
      OTHER_WEB_ORIGINS: ['localhost', ...ownAddresses()]
        .map((host) => `http://${host}:${ports.app}`)
        .join(),
      WEB_ROOT: writePageToExpo(ports.app),
    },
    inbox,
  );
  await loadDemoCity(server.runtime);
  serveInboxPage(inbox, ports.inbox);

  console.log(`
  App    http://localhost:${ports.app}
  API    http://localhost:${ports.api}/api/openapi.json
  Inbox  http://localhost:${ports.inbox}

  Test logins, with the password ${DEMO_PASSWORD}:
${Object.values(DEMO_LOGINS)
  .map(({ email, role }) => `    ${email.padEnd(24)}${role}`)
  .join('\n')}
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(ports.app)],
    // Metro can't serve a split bundle from outside its project root, where all of src is.
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_METRO_LAZY: '1', EXPO_PUBLIC_API_PORT: String(ports.api) },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const [exitCode] = await once(expo, 'exit');
  await server.stop();
  process.exit(exitCode ?? 0);
}

main().catch((error: Error) => {
  console.error(error.cause ?? error.message);
  process.exit(1);
});
