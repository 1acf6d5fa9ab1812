import {FlashList} from '@shopify/flash-list';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';

import {AppText} from '@/components/AppText';
import {FloatingButtonSpacer} from '@/components/FloatingButtonSpacer';
import {IconDisc} from '@/components/IconDisc';
import {StatusPanel} from '@/components/StatusPanel';
import {formatCount} from '@/models/formatting';
import {useServices} from '@/services/ServicesContext';

import {MarkerRow} from '../components/MarkerRow';
import {MarkerRowsSkeleton} from '../components/MarkerRowsSkeleton';
import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import {getEmptyMapText, getNoMatchText} from '../messages';

interface ListSectionProps {
  filter: MarkerFilterState;
  isLoading: boolean;
}

export function ListSection({filter, isLoading}: ListSectionProps) {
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

  const totalText = formatCount(totalMarkerCount, 'marker');
  return (
    <FlashList
      data={matchingMarkers}
      keyExtractor={marker => marker.id}
      renderItem={({item: marker}) => <MarkerRow marker={marker} />}
      ListHeaderComponent={
        <AppText
          variant="caption"
          color="textSecondary"
          className="px-5 pb-1 pt-1.5">
          {filter.isActive
            ? `${matchingMarkers.length} of ${totalText}`
            : totalText}
        </AppText>
      }
      ListFooterComponent={FloatingButtonSpacer}
      // Otherwise a new marker is inserted above the viewport.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
