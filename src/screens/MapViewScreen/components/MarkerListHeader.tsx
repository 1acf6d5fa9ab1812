import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {formatCount} from '@/models/formatting';
import type {MarkerSort} from '@/models/preferences';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import type {MarkerSelection} from '../hooks/useMarkerSelection';
import {SORT_LABELS} from '../viewOptions';

interface MarkerListHeaderProps {
  filter: MarkerFilterState;
  selection: MarkerSelection;
  sort: MarkerSort;
  isLocating: boolean;
  onChangeSort: () => void;
}

export function MarkerListHeader({
  filter,
  selection,
  sort,
  isLocating,
  onChangeSort,
}: MarkerListHeaderProps) {
  const totalText = formatCount(filter.totalMarkerCount, 'marker');
  const countText = filter.isActive
    ? `${filter.matchingMarkers.length} of ${totalText}`
    : totalText;

  return (
    <View className="flex-row flex-wrap items-center pl-5 pr-3">
      <AppText variant="caption" color="textSecondary" className="grow">
        {isLocating ? 'Locating…' : countText}
      </AppText>
      {!selection.isActive && (
        <Button
          variant="text"
          size="compact"
          label="Select"
          accessibilityLabel="Select markers"
          onPress={selection.startSelection}
        />
      )}
      <Button
        variant="text"
        size="compact"
        glyph={ArrowUpDown}
        label={SORT_LABELS[sort]}
        accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
        onPress={onChangeSort}
      />
    </View>
  );
}
