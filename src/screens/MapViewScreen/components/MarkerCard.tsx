import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {MarkerDisc} from '@/components/MarkerDisc';
import {useOpenMarker} from '@/hooks/useOpenMarker';
import {Thumbnail} from '@/modals/Thumbnail';
import type {Marker} from '@/models/marker';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {getMarkerSubtitle} from '../markerSubtitle';

const VISIBLE_TAG_COUNT = 2;
const MIN_WIDTH_FOR_LARGE_IMAGE = 320;

interface MarkerCardProps {
  marker: Marker;
  distanceText: string | null;
  /** Includes the gap to the neighboring cards. */
  width: number;
}

export function MarkerCard({marker, distanceText, width}: MarkerCardProps) {
  const openMarker = useOpenMarker();
  const subtitle = getMarkerSubtitle(marker, distanceText);
  const hiddenTagCount = marker.tags.length - VISIBLE_TAG_COUNT;

  return (
    <View style={{width}} className="justify-end px-[5px] pb-2.5 pt-1.5">
      <Pressable
        role="button"
        aria-label={marker.title}
        accessibilityHint={subtitle}
        onPress={() => openMarker(marker.id)}
        style={FLOATING_SHADOW}
        className="min-h-[116px] flex-row items-center gap-3 rounded-xl border border-floatingBorder bg-surface p-[13px] active:bg-fill">
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-center gap-2">
            <MarkerDisc
              iconId={marker.iconId}
              color={marker.iconColour}
              size={26}
            />
            <AppText variant="bodyStrong" numberOfLines={1} className="flex-1">
              {marker.title}
            </AppText>
          </View>
          <AppText
            variant="footnote"
            color="textSecondary"
            numberOfLines={marker.tags.length > 0 ? 1 : 2}>
            {subtitle}
          </AppText>
          {marker.tags.length > 0 && (
            <View className="flex-row gap-1">
              {marker.tags.slice(0, VISIBLE_TAG_COUNT).map(tag => (
                <Badge key={tag} label={tag} />
              ))}
              <View>
                {hiddenTagCount > 0 && <Badge label={`+${hiddenTagCount}`} />}
              </View>
            </View>
          )}
        </View>
        {marker.coverImagePath !== null && (
          <Thumbnail
            isCompact
            relativePath={marker.coverImagePath}
            className={
              width < MIN_WIDTH_FOR_LARGE_IMAGE
                ? 'h-14 w-14'
                : 'h-[88px] w-[88px]'
            }
          />
        )}
      </Pressable>
    </View>
  );
}
