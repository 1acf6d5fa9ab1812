import {DeletedPanel} from '@/components/DeletedPanel';
import {ErrorPanel} from '@/components/ErrorPanel';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMarker} from '@/hooks/markers';
import type {RouteProps} from '@/routes/routes';

import {MarkerDetailContent} from './MarkerDetailContent';
import {MarkerDetailSkeleton} from './components/MarkerDetailSkeleton';

export function MarkerDetailScreen({
  navigation,
  route,
}: RouteProps<'MarkerDetail'>) {
  const {data: marker, status, refetch} = useMarker(route.params.markerId);

  if (status === 'success' && marker !== null) {
    return <MarkerDetailContent marker={marker} />;
  }
  return (
    <Screen>
      <TopBar dismissKind="back" onDismiss={navigation.goBack} />
      {status === 'pending' && <MarkerDetailSkeleton />}
      {status === 'error' && (
        <ErrorPanel title="Couldn’t load this marker" onRetry={refetch} />
      )}
      {status === 'success' && (
        <DeletedPanel
          title="This marker was deleted"
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      )}
    </Screen>
  );
}
