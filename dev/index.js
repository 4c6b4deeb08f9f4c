import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../App';
import { createDeviceServices } from '../services/device/deviceServices';
import { createBrowserServices } from './browserServices';
import { createFakePushService } from './push.fake';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;

function createPhoneServices() {
  // The API runs on the machine that serves the bundle.
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  const deviceServices = createDeviceServices(`http://${hostname}:${API_PORT}`);
  if (!process.env.EXPO_PUBLIC_FAKE_PUSH) return deviceServices;
  return { ...deviceServices, push: createFakePushService() };
}

const services =
  Platform.OS === 'web'
    ? createBrowserServices(`http://${window.location.hostname}:${API_PORT}`)
    : createPhoneServices();

registerRootComponent(() => <App services={services} />);
