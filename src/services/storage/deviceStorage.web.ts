import localforage from 'localforage';

export const deviceStorage = localforage.createInstance({ name: 'letcord' });
