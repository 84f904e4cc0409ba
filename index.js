import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { startDeviceServices } from './src/platform/device/deviceServices';

const services = startDeviceServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
