import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';

import {IconDisc} from '@/components/IconDisc';
import {StatusPanel} from '@/components/StatusPanel';

import {MarkerList, type MarkerListProps} from '../components/MarkerList';
import {MarkerRowsSkeleton} from '../components/MarkerRowsSkeleton';
import {EMPTY_MAP_TITLE, getNoMatchText} from '../messages';

interface ListSectionProps extends MarkerListProps {
  isLoading: boolean;
}

export function ListSection({
  filter,
  isLoading,
  ...listProps
}: ListSectionProps) {
  const {matchingMarkers, totalMarkerCount} = filter;

  if (isLoading) {
    return <MarkerRowsSkeleton />;
  }
  if (totalMarkerCount === 0) {
    return (
      <StatusPanel
        illustration={<IconDisc glyph={MapPinPlus} />}
        title={EMPTY_MAP_TITLE}
        message="Tap “Add at my location”, or paste coordinates or a map link into the search field."
      />
    );
  }
  if (matchingMarkers.length === 0) {
    return (
      <StatusPanel
        illustration={<IconDisc glyph={SearchX} />}
        {...getNoMatchText(filter.selectedTagNames.length)}
        action={{label: 'Clear filters', onPress: filter.clearFilter}}
      />
    );
  }
  return <MarkerList filter={filter} {...listProps} />;
}
