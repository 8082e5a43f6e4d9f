/** A notice as the device shows it, outside the app. */
export interface PushMessage {
  text: string;
  /** The address of the screen that it opens. */
  link: string;
}

export interface LocalNotice extends PushMessage {
  /** A later notice with the same id replaces this one. */
  id: string;
  /** At once unless given. */
  at?: Date;
}

/** Notices on the device. An entry point may hand one in; the app works without. */
export interface Push {
  /** Asks for whatever this device needs in order to show notices. */
  register: () => Promise<void>;
  /** Calls the handler with each notice that the user opens. Returns a way to stop. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  /** Returns a way to call the notice off before it is due. */
  schedule: (notice: LocalNotice) => () => void;
}
