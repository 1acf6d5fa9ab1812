import FileText from 'lucide-react-native/icons/file-text';
import {memo} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {MapTile} from '@/components/MapTile';
import {useAnnouncement} from '@/components/useAnnouncement';
import type {ImportedMap, ImportedMarker} from '@/features/import/parsing';
import {formatCount} from '@/models/formatting';
import {PALETTE_HEX} from '@/models/palette';

const MAX_PLOTTED_MARKERS = 100;

interface FileSummarySectionProps {
  fileName: string;
  maps: ImportedMap[];
  addedMarkers: ImportedMarker[];
  isReady: boolean;
}

/** Memoized, because each progress update renders the screen and this visits every marker. */
export const FileSummarySection = memo(function Summary({
  fileName,
  maps,
  addedMarkers,
  isReady,
}: FileSummarySectionProps) {
  const markers = maps.flatMap(map => map.markers);
  const plotStep = Math.ceil(markers.length / MAX_PLOTTED_MARKERS);
  const imageCount = addedMarkers.reduce(
    (count, marker) => count + marker.imagePaths.length,
    0,
  );
  const title =
    addedMarkers.length === 0
      ? 'Nothing new to add'
      : `${formatCount(addedMarkers.length, 'marker')} ${isReady ? 'ready' : 'found'}`;
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-4">
      <MapTile
        color={maps[0]?.colour ?? PALETTE_HEX.blue}
        coordinates={markers.filter((_, index) => index % plotStep === 0)}
        size={96}
      />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {imageCount > 0 && (
          <AppText color="textSecondary">
            with {formatCount(imageCount, 'photo')}
          </AppText>
        )}
        <View className="mt-1.5 flex-row items-center gap-1">
          <Icon glyph={FileText} size={14} color="textTertiary" />
          <AppText
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            ellipsizeMode="middle"
            className="flex-1">
            {fileName}
          </AppText>
        </View>
      </View>
    </View>
  );
});
