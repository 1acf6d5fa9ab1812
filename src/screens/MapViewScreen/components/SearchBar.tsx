import {useNavigation} from '@react-navigation/native';
import clsx from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';

import {IconButton} from '@/components/IconButton';
import {SearchInput} from '@/components/SearchField';
import type {MapBook} from '@/models/mapBook';
import {FLOATING_SHADOW} from '@/theme/shadows';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';

interface SearchBarProps {
  mapBook: MapBook | undefined;
  filter: MarkerFilterState;
  isFloating: boolean;
  onEditMap: () => void;
}

export function SearchBar({
  mapBook,
  filter,
  isFloating,
  onEditMap,
}: SearchBarProps) {
  const navigation = useNavigation();

  return (
    <View
      style={isFloating && FLOATING_SHADOW}
      className={clsx(
        'mx-3 mt-2 min-h-12 flex-row items-center rounded-xl border',
        isFloating ? 'border-floatingBorder bg-surface' : 'border-fill bg-fill',
      )}>
      <IconButton glyph={ArrowLeft} label="Back" onPress={navigation.goBack} />
      <View
        style={{backgroundColor: mapBook?.colour}}
        className="h-2.5 w-2.5 rounded-full"
      />
      <SearchInput
        label={`Search ${mapBook?.name ?? 'this map'}`}
        value={filter.searchText}
        onChangeText={filter.setSearchText}
      />
      {filter.searchText === '' && (
        <IconButton
          glyph={Pencil}
          glyphSize={20}
          label="Edit map"
          onPress={onEditMap}
        />
      )}
    </View>
  );
}
