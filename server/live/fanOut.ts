import type { LiveEvent } from '@core/api/live';
import { delay } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import { openChannel, type Channel } from './channel';

const RETRY_MS = 250;

type Published = [userIds: readonly string[], event: LiveEvent];

/**
 * Carries live events to every server process, through PostgreSQL's NOTIFY. Events go in batches
 * after their commit, because a NOTIFY inside a transaction makes all such commits take turns.
 */
export interface FanOut {
  publish: (...published: Published) => void;
  /** Settles once everything published so far has been handed to the database. */
  sent: () => Promise<void>;
  /** After `lost`, events are missed until `isListening` holds again. */
  incoming: EventEmitter<{ published: Published; lost: [] }>;
  isListening: () => boolean;
  close: () => Promise<void>;
}

export async function openFanOut(pool: Pool, log: FastifyBaseLogger): Promise<FanOut> {
  const incoming: FanOut['incoming'] = new EventEmitter();
  const connect = (): Promise<Channel> =>
    openChannel(pool.options, (text) => {
      for (const published of JSON.parse(text) as Published[])
        incoming.emit('published', ...published);
    });

  let channel: Channel | null = await connect();
  let isClosing = false;
  let batch: Published[] = [];
  let sent = Promise.resolve();

  async function stayConnected(): Promise<void> {
    while (!isClosing) {
      if (channel) {
        await channel.ended;
        channel = null;
        incoming.emit('lost');
        if (!isClosing) log.warn('Live updates lost the database, and will reconnect');
      } else {
        await delay(RETRY_MS);
        channel = await connect().catch(() => null);
      }
    }
    await channel?.end();
  }

  /** A batch that may have gone already is sent again: apps know a repeated event. */
  async function sendBatch(): Promise<void> {
    const text = JSON.stringify(batch);
    batch = [];
    do {
      try {
        if (channel) return await channel.say(text);
      } catch (err) {
        log.warn({ err }, 'Live events were not sent');
      }
      await delay(RETRY_MS);
    } while (!isClosing);
  }

  const connected = stayConnected();
  return {
    incoming,
    isListening: () => channel !== null,
    sent: () => sent,
    publish(userIds, event) {
      if (userIds.length === 0) return;
      if (batch.length === 0) sent = sent.then(sendBatch);
      batch.push([userIds, event]);
    },
    async close() {
      isClosing = true;
      await sent;
      await channel?.end();
      await connected;
    },
  };
}
