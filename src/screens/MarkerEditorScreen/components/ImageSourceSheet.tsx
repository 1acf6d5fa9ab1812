import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {View} from 'react-native';

import {OptionRow} from '@/components/OptionRow';
import {Sheet} from '@/components/Sheet';

import type {PickerSource} from '../hooks/useImageImports';

interface ImageSourceSheetProps {
  onSelect: (source: PickerSource) => void;
  onClose: () => void;
}

export function ImageSourceSheet({onSelect, onClose}: ImageSourceSheetProps) {
  return (
    <Sheet title="Add photos" onDismiss={onClose}>
      <View className="gap-2">
        <OptionRow
          glyph={Camera}
          label="Take a photo"
          onPress={() => onSelect('camera')}
        />
        <OptionRow
          glyph={Images}
          label="Choose from library"
          onPress={() => onSelect('library')}
        />
      </View>
    </Sheet>
  );
}
