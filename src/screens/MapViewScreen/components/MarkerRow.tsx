import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MarkerIcon} from '@/components/MarkerIcon';
import type {Marker} from '@/models/marker';

import {useOpenMarker} from '../hooks/useOpenMarker';
import {getMarkerSubtitle} from '../markerSubtitle';
import {CoverImage} from './CoverImage';

interface MarkerRowProps {
  marker: Marker;
}

export function MarkerRow({marker}: MarkerRowProps) {
  const openMarker = useOpenMarker();
  const subtitle = getMarkerSubtitle(marker);

  return (
    <Pressable
      role="button"
      aria-label={marker.title}
      accessibilityHint={subtitle}
      onPress={() => openMarker(marker.id)}
      className="px-5 active:bg-fill">
      <View className="min-h-[88px] flex-row items-center gap-3 border-b border-divider py-2.5">
        <MarkerIcon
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
        {marker.coverImagePath !== null && (
          <CoverImage
            relativePath={marker.coverImagePath}
            className="h-16 w-16"
          />
        )}
      </View>
    </Pressable>
  );
}
