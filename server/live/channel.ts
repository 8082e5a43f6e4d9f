import { attempt } from 'es-toolkit';
import { Client, type ClientConfig } from 'pg';
import { cutIntoPieces, pieceJoiner } from './pieces';

const CHANNEL = 'letcord_live';
// A cut that sends no reset is only noticed by asking.
const CHECK_EVERY_MS = 10_000;

/** One database connection on which every server process hears what any of them says. */
export interface Channel {
  say: (text: string) => Promise<void>;
  /** Settles once the connection is gone, whatever ended it. */
  ended: Promise<void>;
  end: () => Promise<void>;
}

export async function openChannel(
  config: ClientConfig,
  onHeard: (text: string) => void,
): Promise<Channel> {
  const client = new Client({
    ...config,
    application_name: CHANNEL,
    query_timeout: CHECK_EVERY_MS,
  });
  const ended = new Promise<void>((resolve) => client.once('end', resolve));
  const end = (): Promise<void> => client.end();
  const join = pieceJoiner(onHeard);
  client.on('error', end);
  client.on('notification', ({ payload = '' }) => {
    // Something that can't be read has been missed, just as after a cut.
    const [failure] = attempt(() => join(payload));
    if (failure) void end();
  });

  async function ask(query: string, values?: unknown[]): Promise<void> {
    try {
      await client.query(query, values);
    } catch (error) {
      await end();
      throw error;
    }
  }

  await client.connect();
  await ask(`listen ${CHANNEL}`);
  let lastAsked: Promise<void> = Promise.resolve();
  const askInTurn: typeof ask = (...query) => (lastAsked = lastAsked.then(() => ask(...query)));
  const checks = setInterval(() => askInTurn('select 1').catch(end), CHECK_EVERY_MS);

  return {
    // One statement is one transaction, whose notifications arrive together and in order.
    say: (text) =>
      askInTurn(`select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) as piece`, [
        cutIntoPieces(text),
      ]),
    ended: ended.finally(() => clearInterval(checks)),
    end,
  };
}
