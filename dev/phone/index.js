// Defines crypto.getRandomValues, which uuid requires and Hermes lacks.
import 'react-native-get-random-values';

import {AppRegistry, LogBox} from 'react-native';

import {name as appName} from '../../app.json';
import {DebugApp} from './DebugApp';

// NativeWind triggers this warning at every launch; the app has no ImageBackground.
LogBox.ignoreLogs(['ImageBackground is deprecated']);

AppRegistry.registerComponent(appName, () => DebugApp);
