import clsx from 'clsx';
import {Pressable, View} from 'react-native';

import {AppText} from './AppText';

interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-xl bg-fill">
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibilityLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            className="p-1 active:opacity-70">
            <View
              className={clsx(
                'min-h-9 min-w-12 items-center justify-center rounded-lg px-3',
                isSelected ? 'bg-accent' : 'bg-transparent',
              )}>
              <AppText
                variant="button"
                color={isSelected ? 'onAccent' : 'textSecondary'}>
                {segment.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
