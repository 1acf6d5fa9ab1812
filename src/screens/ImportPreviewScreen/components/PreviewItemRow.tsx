import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MarkerDisc} from '@/components/MarkerDisc';

import type {PreviewItem} from '../previewGroups';

export function PreviewItemRow({
  item: {title, detail, marker},
}: {
  item: PreviewItem;
}) {
  return (
    <View accessible className="flex-row items-center gap-3 px-5 pb-3 pt-0.5">
      <View className="w-9 items-center">
        {marker ? (
          <MarkerDisc
            iconId={marker.iconId}
            color={marker.iconColour}
            size={28}
          />
        ) : (
          <View className="h-1.5 w-1.5 rounded-full bg-controlBorder" />
        )}
      </View>
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}
