import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';

/** Replaces a `MapTile` where the destination is not one existing map. */
export function GlyphTile({glyph}: {glyph: LucideIcon}) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-lg bg-accentSoft">
      <Icon glyph={glyph} size={20} color="accent" />
    </View>
  );
}
