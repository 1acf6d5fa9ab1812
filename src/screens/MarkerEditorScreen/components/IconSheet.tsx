import {Button} from '@/components/Button';
import {IconPicker} from '@/components/IconPicker';
import {MarkerPin} from '@/components/MarkerPin';
import {Sheet} from '@/components/Sheet';

import {useDraftMarker} from '../hooks/useDraftMarker';
import {useMarkerForm} from '../hooks/useMarkerForm';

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
      <IconPicker
        iconId={iconId}
        iconColour={iconColour}
        onSelectIcon={id => setValue('iconId', id, {shouldDirty: true})}
        onSelectColor={hex => setValue('iconColour', hex, {shouldDirty: true})}
      />
    </Sheet>
  );
}
