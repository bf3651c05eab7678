import type { PushGateway } from '../../mobile/src/platform';
import { createEmitter } from '../simulator/emitter';
import type { PhoneStore } from '../simulator/phoneState';

export function createFakePushGateway(store: PhoneStore) {
  const messages = createEmitter();

  const pushGateway: PushGateway = {
    async register() {
      const pushToken = store.getState().pushToken ?? `fake-push-${crypto.randomUUID()}`;
      store.setState({ pushToken });
      return pushToken;
    },
    onMessage: messages.subscribe,
    unregister: async () => store.setState({ pushToken: null }),
  };

  /** Only a registered phone that is online receives the message. */
  function sendPushMessage() {
    const { pushToken, isAirplaneMode } = store.getState();
    if (pushToken !== null && !isAirplaneMode) messages.emit();
  }

  return { pushGateway, sendPushMessage };
}
