import {
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';

import {AppFailure} from '@/components/AppFailure';
import {useMarkerDraft} from '@/hooks/markerDraft';
import {usePreferences, useUpdatePreferences} from '@/hooks/preferences';
import {useServices} from '@/services/ServicesContext';

import {BackgroundTasks} from './BackgroundTasks';
import {ScreenStack} from './ScreenStack';
import {createInitialState, findOpenMapId} from './navigationState';
import {useNavigationTheme} from './useNavigationTheme';

export function Navigator() {
  const {splashScreen} = useServices();
  const theme = useNavigationTheme();
  const {data: preferences, isError, refetch} = usePreferences();
  const updatePreferences = useUpdatePreferences();
  // A draft that cannot be read must not block the launch.
  const {data: draft = null, isPending: isDraftPending} = useMarkerDraft();

  if (preferences === undefined) {
    return isError ? <AppFailure onRetry={refetch} /> : null;
  }
  if (isDraftPending) {
    return null;
  }

  function saveOpenMap(state: NavigationState | undefined) {
    updatePreferences.mutate({lastMapId: findOpenMapId(state)});
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={createInitialState(preferences.lastMapId, draft)}
      onReady={() => splashScreen.hideSplashScreen()}
      onStateChange={saveOpenMap}>
      <ScreenStack />
      <BackgroundTasks />
    </NavigationContainer>
  );
}
