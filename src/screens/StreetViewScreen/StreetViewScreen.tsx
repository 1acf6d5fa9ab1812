import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import {AppText} from '@/components/AppText';
import {LightStatusBar} from '@/components/LightStatusBar';
import {Screen} from '@/components/Screen';
import {TopBar} from '@/components/TopBar';
import {useMarker} from '@/hooks/markers';
import type {RouteProps} from '@/routes/routes';

import {DarkStatusPanel} from './components/DarkStatusPanel';
import {LoadingPanel} from './components/LoadingPanel';
import {PanoramaSection} from './sections/PanoramaSection';

export function StreetViewScreen({
  navigation,
  route,
}: RouteProps<'StreetView'>) {
  const {
    data: marker,
    isPending,
    isLoadingError,
    refetch,
  } = useMarker(route.params.markerId);

  return (
    <Screen className="bg-black">
      <LightStatusBar />
      <TopBar
        dismissKind="close"
        onDismiss={navigation.goBack}
        title={marker?.title}
        color="white">
        <AppText
          variant="label"
          color="white"
          maxFontSizeMultiplier={1.3}
          className="px-3 opacity-75">
          Street View
        </AppText>
      </TopBar>
      {isPending && <LoadingPanel />}
      {isLoadingError && (
        <DarkStatusPanel
          glyph={CircleAlert}
          title="Couldn’t load this marker"
          message="If this keeps happening, restart Pinfolio."
          action={{label: 'Try again', onPress: refetch}}
        />
      )}
      {marker === null && (
        <DarkStatusPanel
          glyph={MapPinOff}
          title="This marker was deleted"
          message="Everything else is just as you left it."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      )}
      {marker && <PanoramaSection coordinate={marker} />}
    </Screen>
  );
}
