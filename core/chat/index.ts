export * from './threadSlice';

export const LONGEST_MESSAGE = 2000;
/** Unread messages are counted up to this. */
export const MOST_UNREAD = 100;
