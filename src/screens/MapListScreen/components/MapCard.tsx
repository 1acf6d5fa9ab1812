import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {MapBookTile} from '@/modals/MapBookTile';
import {
  formatCount,
  formatRelativeTime,
  preventLineBreaks,
} from '@/models/formatting';
import type {MapBookSummary} from '@/models/mapBook';

interface MapCardProps {
  mapBook: MapBookSummary;
  currentDate: Date;
  onEdit: () => void;
  onOpen: () => void;
}

export function MapCard({mapBook, currentDate, onEdit, onOpen}: MapCardProps) {
  const markerCountText = formatCount(mapBook.markerCount, 'marker');
  const updatedText = formatRelativeTime(mapBook.updatedAt, currentDate);

  return (
    <View className="mx-5 mb-3 justify-center">
      <Pressable
        role="button"
        aria-label={`${mapBook.name}, ${markerCountText}, updated ${updatedText}`}
        accessibilityHint={mapBook.purpose ?? undefined}
        onPress={onOpen}
        className="min-h-24 flex-row items-center gap-2.5 rounded-xl border border-divider bg-surface py-[11px] pl-[11px] pr-10 active:bg-fill">
        <MapBookTile mapBook={mapBook} size={72} />
        <View className="flex-1 gap-px">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {mapBook.name}
          </AppText>
          {mapBook.purpose !== null && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
              {mapBook.purpose}
            </AppText>
          )}
          <AppText variant="caption" color="textTertiary">
            {markerCountText} · {preventLineBreaks(updatedText)}
          </AppText>
        </View>
      </Pressable>
      <View className="absolute right-1">
        <IconButton
          glyph={Ellipsis}
          glyphSize={20}
          color="textTertiary"
          label={`Edit ${mapBook.name}`}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
