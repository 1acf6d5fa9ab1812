import {AppText} from '@/components/AppText';
import {MapBookTile} from '@/modals/MapBookTile';
import {formatCount} from '@/models/formatting';
import type {MapBookSummary} from '@/models/mapBook';
import {findMatchRange} from '@/models/searchMatch';

import {MatchText} from './MatchText';
import {ResultRow} from './ResultRow';

interface MapResultRowProps {
  mapBook: MapBookSummary;
  searchText: string;
  onPress: () => void;
}

export function MapResultRow({
  mapBook,
  searchText,
  onPress,
}: MapResultRowProps) {
  const markerCountText = formatCount(mapBook.markerCount, 'marker');

  return (
    <ResultRow
      illustration={<MapBookTile mapBook={mapBook} size={40} />}
      accessibilityLabel={`${mapBook.name}, ${markerCountText}`}
      onPress={onPress}>
      <MatchText
        text={mapBook.name}
        range={findMatchRange(mapBook.name, searchText)}
      />
      <AppText variant="caption" color="textTertiary">
        {markerCountText}
      </AppText>
    </ResultRow>
  );
}
