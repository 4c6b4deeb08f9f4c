import * as NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { AccessibilityInfo, AppState, Linking, Share } from 'react-native';
import appState from '../../services/device/appState';
import { createDeviceServices } from '../../services/device/deviceServices';
import haptics from '../../services/device/haptics';
import { createNetworkService } from '../../services/device/network';
import system from '../../services/device/system';
import { createTokenStorage } from '../../services/device/tokenStorage';
import { createFakeApi } from '../../test/api.fake';
import { createFakeDevice } from '../../test/device.fake';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-web-browser');

const API_URL = 'https://api.fairday.example';

describe('createDeviceServices', () => {
  it('provides the services that the fake device does', () => {
    const { socketServer, ...fakeServices } = createFakeDevice(createFakeApi());

    expect(Object.keys(createDeviceServices(API_URL)).sort()).toEqual(
      Object.keys(fakeServices).sort(),
    );
  });

  it('removes a trailing slash from the address', () => {
    expect(createDeviceServices(`${API_URL}/`).apiUrl).toBe(API_URL);
  });

  it('names the variable to set when the address is missing', () => {
    expect(() => createDeviceServices(undefined)).toThrow('FAIRDAY_API_URL');
  });
});

describe('appState', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('reports the state "%s" as isActive %s', (state, isActive) => {
    const listener = jest.fn();
    appState.subscribe(listener);

    AppState.addEventListener.mock.lastCall[1](state);

    expect(listener.mock.calls).toEqual([[isActive]]);
  });

  it('removes its native listener on unsubscribe', () => {
    const remove = jest.fn();
    AppState.addEventListener.mockReturnValueOnce({ remove });

    appState.subscribe(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});

describe('network', () => {
  it('probes only the Fairday server', () => {
    createNetworkService(API_URL);

    expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
      reachabilityUrl: `${API_URL}/health`,
      useNativeReachability: false,
    });
  });

  it('reports each result of the probe, and nothing while it runs', () => {
    const listener = jest.fn();
    createNetworkService(API_URL).subscribe(listener);

    for (const isInternetReachable of [null, true, false]) {
      NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });
    }

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});

describe('tokenStorage', () => {
  const tokenStorage = createTokenStorage('bearerToken');
  const options = { keychainAccessible: 'this device only' };

  it('saves the token for this device only', async () => {
    await tokenStorage.saveToken('token-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('bearerToken', 'token-1', options);
  });

  it('loads the token under its key', async () => {
    SecureStore.getItemAsync.mockImplementation(async (key) => `value of ${key}`);

    expect(await tokenStorage.loadToken()).toBe('value of bearerToken');
  });

  it('loads null when the keystore cannot decrypt the token', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

    expect(await tokenStorage.loadToken()).toBeNull();
  });

  it('deletes the token', async () => {
    await tokenStorage.clearToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('bearerToken', options);
  });
});

describe('haptics', () => {
  it.each([
    ['playSelection', Haptics.selectionAsync, []],
    ['playImpact', Haptics.impactAsync, ['light']],
    ['playSuccess', Haptics.notificationAsync, ['success']],
  ])('%s plays its native feedback', (functionName, nativeFunction, expectedArguments) => {
    haptics[functionName]();

    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });
});

describe('system', () => {
  it('opens a website in the in-app browser', async () => {
    await system.openWebsite('https://halcyon.example');

    expect(openBrowserAsync).toHaveBeenCalledWith('https://halcyon.example');
  });

  it('opens the settings of the app', async () => {
    await system.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('moves the screen reader focus to a view', () => {
    const view = {};

    system.focusScreenReader(view);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
  });

  it('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await system.shareText('Email Dana');

    expect(share).toHaveBeenCalledWith({ message: 'Email Dana' });
  });
});
