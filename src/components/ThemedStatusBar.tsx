import {StatusBar, useColorScheme} from 'react-native';

/** For a screen whose top edge has the background color. */
export function ThemedStatusBar() {
  const isDark = useColorScheme() === 'dark';
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
