import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';

import {AppFailure} from '@/components/AppFailure';
import {usePreferences, useUpdatePreferences} from '@/hooks/preferences';
import {useServices} from '@/services/ServicesContext';

import {ScreenStack} from './ScreenStack';
import {createInitialState, findOpenMapId} from './navigationState';
import {useNavigationTheme} from './useNavigationTheme';

export function Navigator() {
  const {splashScreen} = useServices();
  const theme = useNavigationTheme();
  const {data: preferences, isError, refetch} = usePreferences();
  const updatePreferences = useUpdatePreferences();

  if (preferences === undefined) {
    return isError ? <AppFailure onRetry={refetch} /> : null;
  }

  function saveOpenMap(state: NavigationState | undefined) {
    updatePreferences.mutate({lastMapId: findOpenMapId(state)});
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={createInitialState(preferences.lastMapId)}
      onReady={() => splashScreen.hideSplashScreen()}
      onStateChange={saveOpenMap}>
      <ScreenStack />
    </NavigationContainer>
  );
}
