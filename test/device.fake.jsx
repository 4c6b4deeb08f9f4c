import { TextInput } from 'react-native';
import { createFakePushService } from './push.fake';
import { createFakeSocketServer } from './socket.fake';
import { createFakeStorage } from './storage.fake';

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeTokenStorage() {
  let storedToken = null;

  return {
    loadToken: async () => storedToken,
    async saveToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function DateTimePicker({ mode, value, onChange }) {
  return <TextInput aria-label={`Pick a ${mode}`} value={value} onChangeText={onChange} />;
}

/** Returns the services of a phone that talks to `api`. Its storage outlives an app restart. */
export function createFakeDevice(api) {
  const socketServer = createFakeSocketServer(api);

  return {
    apiUrl: 'https://api.fairday.example',
    httpAdapter: api.adapter,
    createSocket: socketServer.createSocket,
    socketServer,
    storage: createFakeStorage(),
    tokenStorage: createFakeTokenStorage(),
    network: createObservable(true),
    appState: createObservable(true),
    push: createFakePushService(),
    DateTimePicker,
    files: {
      pickFile: jest.fn(async () => null),
      downloadFile: jest.fn(async ({ fileName }) => `file:///downloads/${fileName}`),
      shareFile: jest.fn(async () => {}),
      deleteCachedFiles: jest.fn(),
    },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    planImages: createFakePlanImages(api),
    system: {
      openWebsite: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      focusScreenReader: jest.fn(),
      shareText: jest.fn(async () => {}),
    },
  };
}

function createFakePlanImages(api) {
  const storedUrls = new Set();

  return {
    storedUrls,
    async storeImage(url) {
      if (!storedUrls.has(url) && !api.isReachable) throw new Error(`download of ${url} failed`);
      storedUrls.add(url);
      return `file:///floor-plans/${url.split('/').pop()}`;
    },
    deleteImagesExcept(urls) {
      for (const url of storedUrls) {
        if (!urls.includes(url)) storedUrls.delete(url);
      }
    },
  };
}
