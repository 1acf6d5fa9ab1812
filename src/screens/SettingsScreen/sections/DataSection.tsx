import {useNavigation} from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash-2';

import {ExportCsvRow} from '../components/ExportCsvRow';
import {ImportMarkersRow} from '../components/ImportMarkersRow';
import {SettingsButton} from '../components/SettingsButton';
import {SettingsGroup} from '../components/SettingsGroup';

export function DataSection() {
  const navigation = useNavigation();

  return (
    <SettingsGroup label="Data">
      <ImportMarkersRow />
      <ExportCsvRow />
      <SettingsButton
        glyph={Tags}
        title="Tags"
        onPress={() => navigation.navigate('Tags')}
      />
      <SettingsButton
        glyph={Trash}
        title="Recently deleted"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </SettingsGroup>
  );
}
