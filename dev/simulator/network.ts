import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { Connectivity } from '../../mobile/src/platform';
import type { PhoneStore } from './phoneState';

export function createNetwork(store: PhoneStore) {
  const sendRequest = axios.getAdapter(['xhr', 'fetch']);
  const requestLog: string[] = [];

  const connectivity: Connectivity = {
    isOnline: async () => !store.getState().isAirplaneMode,
    onChange: (listener) =>
      store.subscribe(({ isAirplaneMode }, previous) => {
        if (isAirplaneMode !== previous.isAirplaneMode) listener(!isAirplaneMode);
      }),
  };

  /** Airplane mode fails new requests and those in flight, as a lost connection does. */
  const httpAdapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      const failRequest = () =>
        reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      if (store.getState().isAirplaneMode) return failRequest();

      requestLog.push(`${config.method?.toUpperCase()} ${config.url}`);
      const unsubscribe = connectivity.onChange(failRequest);
      sendRequest(config).then(resolve, reject).finally(unsubscribe);
    });

  return { connectivity, httpAdapter, requestLog };
}
