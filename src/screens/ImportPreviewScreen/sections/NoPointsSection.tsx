import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconDisc} from '@/components/IconDisc';
import type {SkippedItem} from '@/features/import/parsing';

import {describeMissingPoints} from '../fileMessages';

interface NoPointsSectionProps {
  skippedItems: SkippedItem[];
}

export function NoPointsSection({skippedItems}: NoPointsSectionProps) {
  return (
    <View className="items-center gap-1 px-5 py-8">
      <IconDisc glyph={MapPinOff} tone="warning" />
      <AppText role="heading" variant="heading" className="mt-4 text-center">
        This file has no points
      </AppText>
      <AppText color="textSecondary" className="max-w-[280px] text-center">
        {describeMissingPoints(skippedItems)}
      </AppText>
    </View>
  );
}
