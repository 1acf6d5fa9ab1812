import type {LucideIcon} from 'lucide-react-native';
import Pointer from 'lucide-react-native/icons/pointer';
import SearchX from 'lucide-react-native/icons/search-x';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconDisc} from '@/components/IconDisc';
import type {LabeledAction} from '@/components/LabeledAction';
import {FLOATING_SHADOW} from '@/theme/shadows';

import type {MarkerFilterState} from '../hooks/useMarkerFilter';
import {EMPTY_MAP_TITLE, getNoMatchText} from '../messages';

interface MapHintProps {
  filter: MarkerFilterState;
}

/** Explains why the map shows no markers. */
export function MapHint({filter}: MapHintProps) {
  if (filter.totalMarkerCount === 0) {
    return (
      <HintCard
        glyph={Pointer}
        title={EMPTY_MAP_TITLE}
        message="Touch and hold anywhere on the map."
      />
    );
  }
  if (filter.matchingMarkers.length === 0) {
    return (
      <HintCard
        glyph={SearchX}
        {...getNoMatchText(filter.selectedTagNames.length)}
        action={{label: 'Clear filters', onPress: filter.clearFilter}}
      />
    );
  }
  return null;
}

interface HintCardProps {
  glyph: LucideIcon;
  title: string;
  message: string;
  action?: LabeledAction;
}

function HintCard({glyph, title, message, action}: HintCardProps) {
  return (
    <View
      style={FLOATING_SHADOW}
      className="mx-3 gap-3 rounded-xl border border-floatingBorder bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconDisc glyph={glyph} size={48} />
        <View className="flex-1">
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} variant="secondary" size="compact" />}
    </View>
  );
}
