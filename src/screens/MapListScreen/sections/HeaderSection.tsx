import {useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {SearchField} from '@/components/SearchField';
import {useMapBooks} from '@/hooks/mapBooks';

interface HeaderSectionProps {
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

export function HeaderSection({
  searchText,
  onChangeSearchText,
}: HeaderSectionProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasNoMaps = useMapBooks().data?.length === 0;

  return (
    <View style={{marginTop: insets.top}} className="gap-2 px-5 pb-4 pt-2">
      <View className="-mr-2.5 min-h-11 flex-row items-center">
        <AppText
          role="heading"
          variant="display"
          color="white"
          className="flex-1">
          My maps
        </AppText>
        <IconButton
          glyph={Settings}
          glyphSize={24}
          color="white"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!hasNoMaps && (
        <SearchField
          label="Search maps and markers"
          value={searchText}
          onChangeText={onChangeSearchText}
          className="bg-surface"
        />
      )}
    </View>
  );
}
