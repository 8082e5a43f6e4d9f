import { accessRefusal } from '@core/api/access';
import { Refusal } from '@core/api/errors';
import {
  callFrame,
  liveCall,
  PING_EVERY_MS,
  type LiveCall,
  type LiveReply,
  type ServerFrame,
} from '@core/api/live';
import { t, type Language } from '@core/language';
import type { WebSocket } from '@fastify/websocket';
import { attempt } from 'es-toolkit';
import { viewerForToken } from '../accounts/sessions';
import type { Viewer } from '../accounts/viewer';
import { contextOf, inTransaction, type Context, type Runtime } from '../context';
import { amongOwnWrites } from '../db/writeQueues';
import { inLanguage } from '../language/inLanguage';
import { refusalFor } from '../refusalFor';
import type { FanOut } from './fanOut';

export const CLOSE_CODES = { overLimit: 1008, tryAgain: 1013, signedOut: 4401 };

// Browsers slow a hidden tab's timers to one a minute.
const LONGEST_SILENCE_MS = 6 * PING_EVERY_MS;
const MOST_UNANSWERED = 100;
const MOST_FRAMES_A_MINUTE = 3000;
const MOST_UNSENT_BYTES = 1024 * 1024;

export interface SocketService {
  runtime: Runtime;
  fanOut: FanOut;
  /** Runs in a transaction, for an account in good standing. */
  answer: (
    ctx: Context,
    viewer: Viewer,
    call: Exclude<LiveCall, { type: 'ping' }>,
  ) => Promise<LiveReply<LiveCall>>;
}

/** One open socket. Its calls are answered one at a time, in the order in which they came. */
export class Connection {
  private lastAnswer: Promise<void> = Promise.resolve();
  private lastCheck: Promise<void> = Promise.resolve();
  private unanswered = 0;
  private minute = { startedAt: performance.now(), frames: 0 };

  constructor(
    private readonly service: SocketService,
    readonly socket: WebSocket,
    private readonly token: string,
    language: Language,
  ) {
    const silence = setTimeout(() => socket.terminate(), LONGEST_SILENCE_MS);
    socket.on('close', () => clearTimeout(silence));
    socket.on('message', (data) => {
      silence.refresh();
      inLanguage(language, () => this.take(String(data)));
    });
  }

  send(frame: ServerFrame): void {
    this.socket.send(JSON.stringify(frame));
  }

  /** An event waits for the checks before it, so that none follows the end of a sign-in. */
  async passEvent(text: string): Promise<void> {
    await this.lastCheck;
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(text);
  }

  /** Closes the socket unless its sign-in is known to hold. */
  checkSignIn(): Promise<void> {
    this.lastCheck = this.lastCheck
      .then(async () => {
        const viewer = await viewerForToken(contextOf(this.service.runtime), this.token);
        if (!viewer) this.socket.close(CLOSE_CODES.signedOut);
      })
      .catch(() => this.socket.close(CLOSE_CODES.tryAgain));
    return this.lastCheck;
  }

  private take(text: string): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (++this.unanswered > MOST_UNANSWERED || this.countFrame() > MOST_FRAMES_A_MINUTE) {
      return this.socket.close(CLOSE_CODES.overLimit, t('Too many frames.'));
    }
    const [, frame] = attempt(() => callFrame.parse(JSON.parse(text)));
    const ref = frame?.ref ?? 0;
    this.lastAnswer = this.lastAnswer.then(async () => {
      try {
        this.send({ type: 'answered', ref, reply: await this.answer(frame) });
      } catch (error) {
        const refusal = refusalFor(error, this.service.runtime.log);
        this.send({ type: 'refused', ref, error: refusal.toJSON() });
      }
      this.unanswered--;
    });
  }

  private countFrame(): number {
    if (performance.now() - this.minute.startedAt > 60_000) {
      this.minute = { startedAt: performance.now(), frames: 0 };
    }
    return ++this.minute.frames;
  }

  private async answer(frame: object | null): Promise<LiveReply<LiveCall>> {
    if (!frame) throw new Refusal('invalid', t('A frame is a JSON object with a ref.'));
    const { data: call, error } = liveCall.safeParse(frame);
    if (!call)
      throw new Refusal('invalid', error.issues[0].message, error.issues[0].path.join('.'));
    if (call.type === 'ping') return null;

    const { runtime, fanOut, answer } = this.service;
    const outer = contextOf(runtime);
    const viewer = await viewerForToken(outer, this.token);
    const refusal = accessRefusal('active', viewer);
    if (refusal) throw refusal;
    const reply = await amongOwnWrites(viewer!.id, () =>
      inTransaction(outer, (ctx) => answer(ctx, viewer!, call)),
    );
    // Should this process die before the others hear, the app has no answer and asks again.
    await fanOut.sent();
    return reply;
  }
}
