import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {MarkerDisc} from '@/components/MarkerDisc';
import {useMapBook} from '@/hooks/mapBooks';
import {useCurrentDate} from '@/hooks/useCurrentDate';
import {useDistanceFormatter} from '@/hooks/useDistanceFormatter';
import {formatRelativeTime, preventLineBreaks} from '@/models/formatting';
import type {Marker} from '@/models/marker';

import {TagBadges} from '../components/TagBadges';

interface HeaderSectionProps {
  marker: Marker;
}

export function HeaderSection({marker}: HeaderSectionProps) {
  const {data: mapBook} = useMapBook(marker.mapId);
  const formatDistanceTo = useDistanceFormatter();
  const updatedText = `Updated ${formatRelativeTime(marker.updatedAt, useCurrentDate())}`;

  return (
    <View className="gap-4 px-5">
      <View className="flex-row gap-3">
        <MarkerDisc
          iconId={marker.iconId}
          color={marker.iconColour}
          size={48}
        />
        <View className="flex-1">
          <AppText role="heading" variant="title" selectable>
            {marker.title}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {[
              mapBook?.name,
              formatDistanceTo(marker),
              preventLineBreaks(updatedText),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
      </View>
      {marker.tags.length > 0 && <TagBadges tags={marker.tags} />}
    </View>
  );
}
