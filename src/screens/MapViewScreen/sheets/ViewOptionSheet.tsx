import {View} from 'react-native';

import {ChoiceRow} from '@/components/ChoiceRow';
import {Icon} from '@/components/Icon';
import {Sheet} from '@/components/Sheet';

import type {ViewOption} from '../viewOptions';

interface ViewOptionSheetProps<Value> {
  title: string;
  options: ViewOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Closes as soon as an option is selected. */
export function ViewOptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: ViewOptionSheetProps<Value>) {
  return (
    <Sheet title={title} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {options.map(({value, glyph, label, caption}) => (
          <ChoiceRow
            key={value}
            illustration={
              <Icon
                glyph={glyph}
                color={value === selectedValue ? 'accent' : 'textSecondary'}
              />
            }
            label={label}
            caption={caption}
            isSelected={value === selectedValue}
            onSelect={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
