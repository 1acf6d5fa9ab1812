import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ScreenStack} from '@/navigation/ScreenStack';
import type {RouteParams} from '@/routes/routes';
import type {Services} from '@/services/Services';

import {createDataProviders} from './renderDataHook';

/** Renders one screen with an empty query cache, which no earlier screen has filled. */
export async function renderScreen<Name extends keyof RouteParams>(
  services: Services,
  name: Name,
  params: RouteParams[Name],
): Promise<void> {
  await render(
    <GestureHandlerRootView>
      <NavigationContainer initialState={{routes: [{name, params}]}}>
        <ScreenStack />
      </NavigationContainer>
    </GestureHandlerRootView>,
    {wrapper: createDataProviders(services)},
  );
}
