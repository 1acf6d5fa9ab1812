import {Pressable, View} from 'react-native';

import {
  MARKER_ICON_LABELS,
  type MarkerIconGroup,
  type MarkerIconId,
} from '@/models/markerIcons';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {MarkerDisc} from './MarkerDisc';
import {MARKER_GLYPHS} from './markerGlyphs';

interface IconGroupProps {
  group: MarkerIconGroup;
  selectedIconId: MarkerIconId | undefined;
  selectedColor: string;
  onSelect: (iconId: MarkerIconId) => void;
}

export function IconGroup({
  group,
  selectedIconId,
  selectedColor,
  onSelect,
}: IconGroupProps) {
  return (
    <View className="gap-1">
      <AppText role="heading" variant="label" color="textSecondary">
        {group.label}
      </AppText>
      <View
        role="radiogroup"
        aria-label={group.label}
        className="-mx-1.5 flex-row flex-wrap">
        {group.iconIds.map(iconId => (
          <Pressable
            key={iconId}
            role="radio"
            aria-label={MARKER_ICON_LABELS[iconId]}
            aria-checked={iconId === selectedIconId}
            onPress={() => onSelect(iconId)}
            className="w-[16.66%] items-center py-1 active:opacity-70">
            {iconId === selectedIconId ? (
              <MarkerDisc iconId={iconId} color={selectedColor} size={44} />
            ) : (
              <View className="h-11 w-11 items-center justify-center rounded-full bg-fill">
                <Icon glyph={MARKER_GLYPHS[iconId]} color="textSecondary" />
              </View>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}
