import {DeletedPanel} from '@/components/DeletedPanel';
import {ErrorPanel} from '@/components/ErrorPanel';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMarker} from '@/hooks/markers';
import type {RouteProps} from '@/routes/routes';

import {RouteContent} from './RouteContent';

export function RouteScreen({navigation, route}: RouteProps<'Route'>) {
  const {
    data: marker,
    isLoadingError,
    refetch,
  } = useMarker(route.params.markerId);

  if (marker) {
    return <RouteContent destination={marker} />;
  }
  return (
    <Screen>
      <TopBar dismissKind="back" onDismiss={navigation.goBack} title="Route" />
      {isLoadingError && (
        <ErrorPanel title="Couldn’t load this marker" onRetry={refetch} />
      )}
      {marker === null && (
        <DeletedPanel
          title="This marker was deleted"
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}
