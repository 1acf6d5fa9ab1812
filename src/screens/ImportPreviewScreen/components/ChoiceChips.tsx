import {View} from 'react-native';

import {Chip} from '@/components/Chip';

interface ChoiceChipsProps<Value> {
  labels: ReadonlyMap<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceChips<Value>({
  labels,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
      {[...labels].map(([value, label]) => (
        <Chip
          key={label}
          label={label}
          selectionRole="radio"
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}
