import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import type {Marker} from '@/models/marker';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {EndpointIcon} from '../components/EndpointIcon';
import {getEndpointTitle} from '../messages';

interface EndpointsSectionProps {
  /** Null for the device's location. */
  originMarker: Marker | null;
  destination: Marker;
  onChooseOrigin: () => void;
}

export function EndpointsSection({
  originMarker,
  destination,
  onChooseOrigin,
}: EndpointsSectionProps) {
  const navigation = useNavigation();

  return (
    <View
      style={FLOATING_SHADOW}
      className="mx-3 mt-2 flex-row rounded-xl border border-floatingBorder bg-surface">
      <View className="pt-1">
        <IconButton
          glyph={ArrowLeft}
          label="Back"
          onPress={navigation.goBack}
        />
      </View>
      <View className="flex-1">
        <Pressable
          role="button"
          aria-label={`From: ${getEndpointTitle(originMarker)}`}
          accessibilityHint="Changes the starting point"
          onPress={() => onChooseOrigin()}
          className="flex-row items-center pr-3 active:opacity-50">
          <EndpointRow label="From" marker={originMarker} />
          <Icon glyph={ChevronDown} size={20} color="textTertiary" />
        </Pressable>
        <View className="ml-11 mr-3 h-px bg-divider" />
        <View
          accessible
          role="group"
          aria-label={`To: ${destination.title}`}
          className="flex-row pr-3">
          <EndpointRow label="To" marker={destination} />
        </View>
      </View>
    </View>
  );
}

interface EndpointRowProps {
  label: string;
  marker: Marker | null;
}

function EndpointRow({label, marker}: EndpointRowProps) {
  return (
    <View className="min-h-[52px] flex-1 flex-row items-center gap-3 px-1 py-1.5">
      <EndpointIcon marker={marker} size={28} />
      <View className="flex-1">
        <AppText variant="badge" color="textTertiary">
          {label}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {getEndpointTitle(marker)}
        </AppText>
      </View>
    </View>
  );
}
