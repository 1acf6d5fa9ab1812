import type {
  InitialState,
  NavigationAction,
  NavigationState,
} from '@react-navigation/native';

import type {MarkerDraft} from '@/models/markerDraft';
import type {RouteParams} from '@/routes/routes';

/** Reopens the last map, and the editor of a draft that outlived its process. */
export function createInitialState(
  lastMapId: string | null,
  draft: MarkerDraft | null,
): InitialState {
  const routes: InitialState['routes'] = [{name: 'MapList'}];
  if (lastMapId !== null) {
    routes.push({name: 'MapView', params: {mapId: lastMapId}});
  }
  if (draft !== null) {
    routes.push(...createDraftRoutes(draft));
  }
  return {routes};
}

function createDraftRoutes({
  target,
  values,
}: MarkerDraft): InitialState['routes'] {
  return 'markerId' in target
    ? [
        {name: 'MarkerDetail', params: target},
        {name: 'MarkerEditor', params: target},
      ]
    : [
        {
          name: 'MarkerEditor',
          params: {...target, coordinate: values.coordinate},
        },
      ];
}

/** The topmost map in the stack, even if other screens cover it. */
export function findOpenMapId(
  state: NavigationState | undefined,
): string | null {
  const route = state?.routes.filter(({name}) => name === 'MapView').at(-1);
  const params = route?.params as RouteParams['MapView'] | undefined;
  return params?.mapId ?? null;
}

export function isBackFromClosedScreen(
  {type, source}: NavigationAction,
  {routes}: NavigationState,
): boolean {
  return (
    type === 'GO_BACK' &&
    source !== undefined &&
    !routes.some(({key}) => key === source)
  );
}
