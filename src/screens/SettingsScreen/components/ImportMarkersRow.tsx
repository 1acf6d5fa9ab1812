import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import {usePickImportFile} from '@/hooks/importDocuments';

import {SettingsButton} from './SettingsButton';

export function ImportMarkersRow() {
  const pickImportFile = usePickImportFile();

  return (
    <SettingsButton
      glyph={MapPinPlus}
      title="Import markers"
      caption="KML, KMZ, GPX, GeoJSON or CSV"
      onPress={pickImportFile}
    />
  );
}
