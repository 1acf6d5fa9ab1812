import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {Marker} from '@/models/marker';

import {getEndpointTitle} from '../messages';
import {EndpointIcon} from './EndpointIcon';

interface OriginRowProps {
  /** Null for the device's location. */
  marker: Marker | null;
  isSelected: boolean;
  onSelect: (marker: Marker | null) => void;
}

export function OriginRow({marker, isSelected, onSelect}: OriginRowProps) {
  const title = getEndpointTitle(marker);

  return (
    <Pressable
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      onPress={() => onSelect(marker)}
      className="min-h-14 flex-row items-center gap-3 px-5 py-2 active:bg-fill">
      <EndpointIcon marker={marker} size={36} />
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {marker && marker.tags.length > 0 && (
          <AppText variant="caption" color="textTertiary" numberOfLines={1}>
            {marker.tags.join(' · ')}
          </AppText>
        )}
      </View>
      {isSelected && <Icon glyph={Check} color="accent" />}
    </Pressable>
  );
}
