import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {FLOATING_SHADOW} from '@/theme/shadows';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';

interface FilterSummaryPillProps {
  filter: MarkerFilterState;
}

export function FilterSummaryPill({filter}: FilterSummaryPillProps) {
  if (!filter.isActive || filter.totalMarkerCount === 0) {
    return null;
  }

  const summary = `${filter.matchingMarkers.length} of ${filter.totalMarkerCount}`;
  return (
    <Pressable
      role="button"
      aria-label={`${summary} shown. Clear`}
      onPress={filter.clearFilter}
      className="min-h-11 self-center active:opacity-70">
      <View
        style={FLOATING_SHADOW}
        className="rounded-full border border-floatingBorder bg-surface px-3.5 py-1.5">
        <AppText variant="label" color="textSecondary">
          {summary} ·{' '}
          <AppText variant="label" color="accent">
            Clear
          </AppText>
        </AppText>
      </View>
    </Pressable>
  );
}
