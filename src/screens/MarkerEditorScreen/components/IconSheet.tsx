import {Button} from '@/components/Button';
import {ColorSwatches} from '@/components/ColorSwatches';
import {MarkerPin} from '@/components/MarkerPin';
import {Sheet} from '@/components/Sheet';
import {MARKER_ICON_GROUPS} from '@/models/markerIcons';

import {useDraftMarker} from '../hooks/useDraftMarker';
import {useMarkerForm} from '../hooks/useMarkerForm';
import {IconGroup} from './IconGroup';

interface IconSheetProps {
  onClose: () => void;
}

export function IconSheet({onClose}: IconSheetProps) {
  const {setValue} = useMarkerForm();
  const {iconId, iconColour} = useDraftMarker();

  return (
    <Sheet
      title="Icon and colour"
      titleAccessory={
        <MarkerPin iconId={iconId} color={iconColour} isSelected />
      }
      footer={<Button label="Done" onPress={onClose} />}
      onDismiss={onClose}>
      <ColorSwatches
        selectedHex={iconColour}
        onSelect={hex => setValue('iconColour', hex, {shouldDirty: true})}
      />
      {MARKER_ICON_GROUPS.map(group => (
        <IconGroup
          key={group.label}
          group={group}
          selectedIconId={iconId}
          selectedColor={iconColour}
          onSelect={id => setValue('iconId', id, {shouldDirty: true})}
        />
      ))}
    </Sheet>
  );
}
