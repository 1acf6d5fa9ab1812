// Defines crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {name as appName} from '../../app.json';
import {DebugApp} from './DebugApp';

AppRegistry.registerComponent(appName, () => DebugApp);
