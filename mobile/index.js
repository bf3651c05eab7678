// uuid needs crypto.getRandomValues before it loads, and Hermes lacks it.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { createServices } from './src/services/createServices';
import { logError } from './src/utils/logError';

const platform = createNativePlatform();
let servicesPromise;

/** The screens and the headless task share one instance, and so its locks. A failure is retried. */
function loadServices() {
  servicesPromise ??= createServices(platform).catch((error) => {
    servicesPromise = undefined;
    throw error;
  });
  return servicesPromise;
}

/** Never rejects: React Native does not report a rejected task as finished. */
async function runBackgroundSync() {
  try {
    const services = await loadServices();
    await services.runBackgroundSync();
  } catch (error) {
    logError('The background sync could not start', error, 'error');
  }
}

AppRegistry.registerComponent(appName, () => () => createElement(App, { platform, loadServices }));
// BackgroundSyncWorker.kt starts the task by this name.
AppRegistry.registerHeadlessTask('BackgroundSync', () => runBackgroundSync);
