export { default as Join } from './JoinScreen';
export { default as ShareLink } from './ShareLinkScreen';
export { default as EventGuests } from './EventGuestsScreen';
