import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';

import type {RouteParams} from '@/routes/routes';
import {ImageViewerScreen} from '@/screens/ImageViewerScreen';
import {ImportPreviewScreen} from '@/screens/ImportPreviewScreen';
import {MapListScreen} from '@/screens/MapListScreen';
import {MapViewScreen} from '@/screens/MapViewScreen';
import {MarkerDetailScreen} from '@/screens/MarkerDetailScreen';
import {MarkerEditorScreen} from '@/screens/MarkerEditorScreen';
import {PasscodeSetupScreen} from '@/screens/PasscodeSetupScreen';
import {PaywallScreen} from '@/screens/PaywallScreen';
import {RecentlyDeletedScreen} from '@/screens/RecentlyDeletedScreen';
import {RouteScreen} from '@/screens/RouteScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import {SignInScreen} from '@/screens/SignInScreen';
import {StreetViewScreen} from '@/screens/StreetViewScreen';
import {TagsScreen} from '@/screens/TagsScreen';

import {isBackFromClosedScreen} from './navigationState';

const Stack = createNativeStackNavigator<RouteParams>();

/** Every screen is a card, because an iOS modal would draw above the app's own overlays. */
export function ScreenStack() {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: 280,
        // A full-width back swipe would compete with panning a map or an image.
        fullScreenGestureEnabled: false,
      }}
      screenListeners={({navigation}) => ({
        // The second tap of a double tap on Back comes from a closed screen, and would close the next one too.
        beforeRemove: event => {
          if (
            isBackFromClosedScreen(event.data.action, navigation.getState())
          ) {
            event.preventDefault();
          }
        },
      })}>
      <Stack.Screen name="MapList" component={MapListScreen} />
      <Stack.Screen name="MapView" component={MapViewScreen} />
      <Stack.Screen name="MarkerDetail" component={MarkerDetailScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
        }}>
        <Stack.Screen name="MarkerEditor" component={MarkerEditorScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasscodeSetup" component={PasscodeSetupScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{animation: 'fade'}}>
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="StreetView" component={StreetViewScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
