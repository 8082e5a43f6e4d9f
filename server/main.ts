/** The production entry of the server. */
import closeWithGrace from 'close-with-grace';
import { realParts } from './realParts';
import { readSettings } from './settings';
import { startServer } from './start';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { runtime, stop } = await startServer(settings, realParts(settings));
  closeWithGrace({ delay: 30_000 }, async ({ err }) => {
    if (err) runtime.log.error({ err }, 'Stopping after an unhandled error');
    await stop();
  });
}

main().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
