// Defines crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {App} from '@/App';
import {createDeviceServices} from '@/device/createDeviceServices';

import {name as appName} from './app.json';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
