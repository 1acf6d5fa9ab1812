import clsx from 'clsx';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MarkerDisc} from '@/components/MarkerDisc';
import {useOpenMarker} from '@/hooks/useOpenMarker';
import {Thumbnail} from '@/modals/Thumbnail';
import type {Marker} from '@/models/marker';

import {getMarkerSubtitle} from '../markerSubtitle';
import {SelectionCheck} from './SelectionCheck';

interface MarkerRowProps {
  marker: Marker;
  distanceText: string | null;
  /** Makes the row a checkbox. Without it the row opens the marker. */
  isSelected: boolean | undefined;
  onToggle: () => void;
}

export function MarkerRow({
  marker,
  distanceText,
  isSelected,
  onToggle,
}: MarkerRowProps) {
  const openMarker = useOpenMarker();
  const subtitle = getMarkerSubtitle(marker, distanceText);
  const isCheckbox = isSelected !== undefined;

  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={marker.title}
      accessibilityHint={subtitle}
      onPress={() => (isCheckbox ? onToggle() : openMarker(marker.id))}
      onLongPress={() => onToggle()}
      className={clsx(
        'px-5 active:bg-fill',
        isSelected ? 'bg-accentSoft' : 'bg-transparent',
      )}>
      <View className="min-h-[88px] flex-row items-center gap-3 border-b border-divider py-2.5">
        <MarkerDisc
          iconId={marker.iconId}
          color={marker.iconColour}
          size={40}
        />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {marker.title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
          {marker.tags.length > 0 && (
            <AppText variant="caption" color="textTertiary" numberOfLines={1}>
              {marker.tags.join(' · ')}
            </AppText>
          )}
        </View>
        {!isCheckbox && marker.coverImagePath !== null && (
          <Thumbnail
            isCompact
            relativePath={marker.coverImagePath}
            className="h-16 w-16"
          />
        )}
        {isCheckbox && <SelectionCheck isSelected={isSelected} />}
      </View>
    </Pressable>
  );
}
