import {createId} from '../../utils/createId';

const TOKEN_KEY = 'push:token';

/**
 * @typedef {import('../../api/schema').components['schemas']['Notification']} Notification
 *
 * @typedef {object} PushService
 * @property {() => Promise<string>} registerDevice Resolves to the token of this installation.
 * @property {(listener: (notification: Notification) => void) => () => void} onMessage
 * @property {(listener: (target: object) => void) => () => void} onOpen Reports the target of
 *   a pressed alert, including the one that launched the app.
 */

/**
 * Creates the PushService that runs on the app's own socket, with no push vendor.
 *
 * @returns {PushService}
 */
export const createPushService = ({socket, storage, notifier}) => ({
  registerDevice: async () => {
    const token = (await storage.getItem(TOKEN_KEY)) ?? createId();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  },

  onMessage: listener => socket.subscribe('notification:new', listener),

  onOpen: listener => notifier.subscribeToPresses(listener),
});
