import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {MarkerDisc} from '@/components/MarkerDisc';
import {MARKER_ICON_LABELS} from '@/models/markerIcons';
import {PALETTE} from '@/models/palette';

import {useDraftMarker} from '../hooks/useDraftMarker';

interface IconSectionProps {
  onPress: () => void;
}

export function IconSection({onPress}: IconSectionProps) {
  const {iconId, iconColour} = useDraftMarker();
  const colorLabel =
    PALETTE.find(({hex}) => hex === iconColour)?.label ?? 'Custom colour';
  const description = `${MARKER_ICON_LABELS[iconId]}, ${colorLabel.toLowerCase()}`;

  return (
    <Pressable
      role="button"
      aria-label="Icon and colour"
      aria-valuetext={description}
      onPress={() => onPress()}
      className="-m-2 flex-row items-center gap-3 rounded-xl p-2 active:bg-fill">
      <MarkerDisc iconId={iconId} color={iconColour} size={44} />
      <View className="flex-1">
        <AppText variant="bodyStrong">Icon and colour</AppText>
        <AppText variant="caption" color="textTertiary">
          {description}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} size={20} color="textTertiary" />
    </Pressable>
  );
}
