/** The phone's WebSocket, with the server's end in the test's hands. It opens only when told to. */
import { callFrame, liveCall } from '@core/api/live';

/** Every socket that the app has made, oldest first. */
export const sockets: StandInSocket[] = [];

export class StandInSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  isClosed = false;
  /** Takes calls and says nothing, like a connection over a network that has gone. */
  isDead = false;
  /** The messages that were sent into it. */
  messages: { id: string; text: string }[] = [];
  private userId = '';

  constructor(
    readonly url: string,
    _protocols: unknown,
    readonly options: { headers: object },
  ) {
    sockets.push(this);
  }

  push(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }

  accept(userId: string) {
    this.userId = userId;
    this.push({ type: 'ready', userId });
  }

  send(data: string) {
    const frame = callFrame.parse(JSON.parse(data));
    const call = liveCall.parse(frame);
    const reply = call.type === 'send' ? this.store(call) : null;
    if (!this.isDead) setTimeout(() => this.push({ type: 'answered', ref: frame.ref, reply }));
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }

  private store({ id, to, text }) {
    return {
      id,
      text,
      threadId: to.threadId,
      number: 1000 + this.messages.push({ id, text }),
      sender: { id: this.userId, name: 'Me', photoId: null },
      inviteId: null,
      sentAt: new Date().toISOString(),
    };
  }
}
