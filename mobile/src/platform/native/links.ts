import { Linking } from 'react-native';
import type { Links } from '..';
import { registerPressHandler, takeLaunchLink } from './notifications';

/** Joins notification presses with the intents of the caller overlay and the widget. */
export function createLinks(): Links {
  const listeners = new Set<(link: string) => void>();
  /** A press that arrived before the navigator was mounted. */
  let pendingLink: string | null = null;

  function takePendingLink(): string | null {
    const link = pendingLink;
    pendingLink = null;
    return link;
  }

  registerPressHandler((link) => {
    if (listeners.size === 0) {
      pendingLink = link;
      return;
    }
    listeners.forEach((listener) => listener(link));
    // Android also keeps this press as the launch notification, which would open it again later.
    void takeLaunchLink();
  });

  return {
    async getInitialLink() {
      const [launchLink, intentLink] = await Promise.all([
        takeLaunchLink(),
        Linking.getInitialURL(),
      ]);
      return takePendingLink() ?? launchLink ?? intentLink ?? null;
    },

    onLink(listener) {
      listeners.add(listener);
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },

    openDialer: (phoneNumber = '') => Linking.openURL(`tel:${phoneNumber}`),
  };
}
