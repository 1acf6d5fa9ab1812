import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'react-native';

/** For a screen whose top edge is dark in both color schemes. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
