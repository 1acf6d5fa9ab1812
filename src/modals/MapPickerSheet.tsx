import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Banner} from '@/components/Banner';
import {ChoiceRow} from '@/components/ChoiceRow';
import {MapIcon} from '@/components/MapIcon';
import {OptionRow} from '@/components/OptionRow';
import {SearchField} from '@/components/SearchField';
import {useMapBooks} from '@/hooks/mapBooks';
import {MAX_MAP_BOOKS, MAX_MARKERS_PER_MAP} from '@/models/limits';
import type {MapBook} from '@/models/mapBook';
import {matchesSearchText} from '@/models/search';

import {MapBookTile} from './MapBookTile';
import {NewMapSheet} from './MapEditorSheet';
import {SubmitSheet} from './SubmitSheet';

const MIN_MAP_COUNT_FOR_SEARCH = 8;
/** A sheet mounts every row, and 100 full maps would plot 10,000 dots. */
const MAX_PLOTTED_MAP_COUNT = 12;

interface MapPickerSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  excludedMapId: string;
  onSubmit: (mapBook: MapBook) => Promise<void>;
  onClose: () => void;
}

/** Selects the destination of markers: an existing map or a new one. */
export function MapPickerSheet({
  excludedMapId,
  onSubmit,
  ...sheetProps
}: MapPickerSheetProps) {
  const {data: mapBooks = [], isError, refetch} = useMapBooks();
  const [searchText, setSearchText] = useState('');
  const [selectedMapId, setSelectedMapId] = useState<string | null>(null);
  const [isCreatingMap, setIsCreatingMap] = useState(false);
  const listedMapBooks = mapBooks.filter(
    ({id, name}) => id !== excludedMapId && matchesSearchText(name, searchText),
  );
  const selectedMapBook = listedMapBooks.find(({id}) => id === selectedMapId);

  function selectCreatedMap(mapId: string) {
    setSearchText('');
    setSelectedMapId(mapId);
    setIsCreatingMap(false);
  }

  if (isCreatingMap) {
    return (
      <NewMapSheet
        onCreated={selectCreatedMap}
        onClose={() => setIsCreatingMap(false)}
      />
    );
  }
  return (
    <SubmitSheet
      {...sheetProps}
      isSubmitDisabled={selectedMapBook === undefined}
      onSubmit={async () => selectedMapBook && onSubmit(selectedMapBook)}>
      {isError && (
        <Banner
          tone="error"
          message="Couldn’t load your maps."
          action={{label: 'Try again', onPress: refetch}}
        />
      )}
      {mapBooks.length >= MIN_MAP_COUNT_FOR_SEARCH && (
        <SearchField
          label="Search maps"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <View role="radiogroup" aria-label="Map" className="gap-2">
        {listedMapBooks.map((mapBook, index) => (
          <ChoiceRow
            key={mapBook.id}
            illustration={
              index < MAX_PLOTTED_MAP_COUNT ? (
                <MapBookTile mapBook={mapBook} size={40} />
              ) : (
                <MapIcon color={mapBook.colour} size={40} />
              )
            }
            label={mapBook.name}
            caption={`${mapBook.markerCount} of ${MAX_MARKERS_PER_MAP} markers`}
            isSelected={mapBook.id === selectedMapId}
            onSelect={() => setSelectedMapId(mapBook.id)}
          />
        ))}
        {listedMapBooks.length === 0 && searchText !== '' && (
          <AppText color="textSecondary" className="py-3 text-center">
            No maps match. Try part of the name.
          </AppText>
        )}
        {mapBooks.length < MAX_MAP_BOOKS && (
          <OptionRow
            glyph={Plus}
            label="New map"
            onPress={() => setIsCreatingMap(true)}
          />
        )}
      </View>
    </SubmitSheet>
  );
}
