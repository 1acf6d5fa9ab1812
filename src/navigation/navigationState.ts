import type {InitialState, NavigationState} from '@react-navigation/native';

import type {RouteParams} from '@/routes/routes';

export function createInitialState(lastMapId: string | null): InitialState {
  if (lastMapId === null) {
    return {routes: [{name: 'MapList'}]};
  }
  return {
    routes: [{name: 'MapList'}, {name: 'MapView', params: {mapId: lastMapId}}],
  };
}

/** A map is open while its screen is anywhere in the stack. */
export function findOpenMapId(
  state: NavigationState | undefined,
): string | null {
  const route = state?.routes.find(({name}) => name === 'MapView');
  const params = route?.params as RouteParams['MapView'] | undefined;
  return params?.mapId ?? null;
}
