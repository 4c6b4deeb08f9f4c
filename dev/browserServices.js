import { createDeviceServices } from '../services/device/deviceServices';
import DateTimePicker from './DateTimePicker.fake';
import files from './files.fake';
import network from './network.fake';
import planImages from './planImages.fake';
import { createFakePushService } from './push.fake';
import system from './system.fake';
import tokenStorage from './tokenStorage.fake';

/** Returns the device services with a stand-in for each one that a browser lacks. */
export function createBrowserServices(apiUrl) {
  const push = createFakePushService();
  // The browser's console and the end-to-end tests control the fake through this global.
  window.fakePush = push;

  return {
    ...createDeviceServices(apiUrl),
    DateTimePicker,
    files,
    network,
    planImages,
    push,
    system,
    tokenStorage,
  };
}
