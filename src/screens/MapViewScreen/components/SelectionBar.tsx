import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {useAnnouncement} from '@/components/useAnnouncement';

import type {MarkerSelection} from '../hooks/useMarkerSelection';

interface SelectionBarProps {
  selection: MarkerSelection;
}

/** It has the size of the search bar, so rows stay under the finger when a selection starts. */
export function SelectionBar({selection}: SelectionBarProps) {
  const title = `${selection.selectedMarkers.length} selected`;
  useAnnouncement(title);

  return (
    <View className="mx-3 mt-2 min-h-12 flex-row items-center rounded-xl bg-accentSoft pl-px pr-1.5">
      <IconButton
        glyph={X}
        label="Cancel selection"
        onPress={selection.endSelection}
      />
      <AppText role="heading" variant="bodyStrong" className="flex-1">
        {title}
      </AppText>
      <Button
        variant="text"
        size="compact"
        label={selection.isAllSelected ? 'Select none' : 'Select all'}
        onPress={selection.toggleAllMarkers}
        className="max-w-[45%] active:opacity-60"
      />
    </View>
  );
}
