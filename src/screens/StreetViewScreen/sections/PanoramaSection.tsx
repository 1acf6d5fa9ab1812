import {useNavigation} from '@react-navigation/native';
import Binoculars from 'lucide-react-native/icons/binoculars';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Coordinate} from '@/models/coordinate';
import {useServices} from '@/services/ServicesContext';

import {DarkStatusPanel} from '../components/DarkStatusPanel';
import {LoadingPanel} from '../components/LoadingPanel';
import {usePanoramaId} from '../hooks/usePanoramaId';

interface PanoramaSectionProps {
  coordinate: Coordinate;
}

export function PanoramaSection({coordinate}: PanoramaSectionProps) {
  const {Panorama} = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {
    data: panoramaId,
    isFetching,
    isError,
    refetch,
  } = usePanoramaId(coordinate);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function reloadPanorama() {
    setHasLoadFailed(false);
    refetch();
  }

  if (isFetching) {
    return <LoadingPanel />;
  }
  if (panoramaId === undefined || isError || hasLoadFailed) {
    return (
      <DarkStatusPanel
        glyph={WifiOff}
        title="Street View needs connection"
        message="Check your Wi-Fi or mobile data, then try again."
        action={{label: 'Try again', onPress: reloadPanorama}}
      />
    );
  }
  if (panoramaId === null) {
    return (
      <DarkStatusPanel
        glyph={Binoculars}
        title="No Street View here"
        message="There are no street photos near this marker."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    );
  }
  return (
    // The home indicator would cover Google's attribution.
    <View style={{marginBottom: insets.bottom}} className="flex-1">
      <Panorama
        panoramaId={panoramaId}
        coordinate={coordinate}
        onLoadError={() => setHasLoadFailed(true)}
      />
    </View>
  );
}
