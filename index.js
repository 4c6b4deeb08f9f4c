import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices(Constants.expoConfig.extra.apiUrl);

registerRootComponent(() => <App services={services} />);
