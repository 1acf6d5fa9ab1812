import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';

import {IconDisc} from '@/components/IconDisc';
import {StatusPanel} from '@/components/StatusPanel';
import {useServices} from '@/services/ServicesContext';

import {MarkerList, type MarkerListProps} from '../components/MarkerList';
import {MarkerRowsSkeleton} from '../components/MarkerRowsSkeleton';
import {getEmptyMapText, getNoMatchText} from '../messages';

interface ListSectionProps extends MarkerListProps {
  isLoading: boolean;
}

export function ListSection({
  filter,
  isLoading,
  ...listProps
}: ListSectionProps) {
  const {hasMapsKey} = useServices().configuration;
  const {matchingMarkers, totalMarkerCount} = filter;

  if (isLoading) {
    return <MarkerRowsSkeleton />;
  }
  if (totalMarkerCount === 0) {
    return (
      <StatusPanel
        illustration={<IconDisc glyph={MapPinPlus} />}
        {...getEmptyMapText(hasMapsKey)}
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
