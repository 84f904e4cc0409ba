import { AppRegistry } from 'react-native';
import { App, launchApp } from './App';
import { name as appName } from './app.json';
import { startDeviceServices } from './src/platform/device/deviceServices';

const services = startDeviceServices();
const launcher = launchApp(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} launcher={launcher} />);
