import Check from 'lucide-react-native/icons/check';
import {Pressable, View} from 'react-native';

import {PALETTE} from '@/models/palette';
import {useThemeColors} from '@/theme/useThemeColors';

import {Icon} from './Icon';

interface ColorSwatchesProps {
  selectedHex: string;
  onSelect: (hex: string) => void;
}

export function ColorSwatches({selectedHex, onSelect}: ColorSwatchesProps) {
  const {transparent} = useThemeColors();

  return (
    <View
      role="radiogroup"
      aria-label="Colour"
      className="-mx-1.5 flex-row flex-wrap">
      {PALETTE.map(({label, hex}) => (
        <Pressable
          key={hex}
          role="radio"
          aria-label={label}
          aria-checked={hex === selectedHex}
          onPress={() => onSelect(hex)}
          className="w-[16.66%] items-center py-0.5 active:opacity-70">
          <View
            style={{borderColor: hex === selectedHex ? hex : transparent}}
            className="rounded-full border-2 p-0.5">
            <View
              style={{backgroundColor: hex}}
              className="h-10 w-10 items-center justify-center rounded-full">
              {hex === selectedHex && (
                <Icon glyph={Check} size={20} color="white" />
              )}
            </View>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
