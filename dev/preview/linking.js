import { createEmitter } from '../../utils/createEmitter';

const emitter = createEmitter();

/** The page's `?url=` parameter stands for the launch URL, and `receiveUrl` for one that arrives later. */
export const linking = {
  getInitialUrl: async () => new URLSearchParams(window.location.search).get('url'),
  subscribe: emitter.subscribe,
  receiveUrl: emitter.emit,
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
