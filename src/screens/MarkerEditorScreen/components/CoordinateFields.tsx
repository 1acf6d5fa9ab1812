import clsx from 'clsx';
import type {Control} from 'react-hook-form';
import {Platform, View} from 'react-native';

import {FormTextField} from '@/components/FormTextField';
import {useHasLargeText} from '@/components/useHasLargeText';
import type {Coordinate, CoordinateFormValues} from '@/models/coordinate';

const FIELDS = [
  {name: 'latitude', label: 'Latitude'},
  {name: 'longitude', label: 'Longitude'},
] as const;

interface CoordinateFieldsProps {
  control: Control<CoordinateFormValues, unknown, Coordinate>;
  onChangeText: (fieldName: keyof CoordinateFormValues, text: string) => void;
}

export function CoordinateFields({
  control,
  onChangeText,
}: CoordinateFieldsProps) {
  const hasLargeText = useHasLargeText();
  // The numeric keyboard has a minus sign on Android only.
  const keyboardType =
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

  return (
    <View className={clsx('gap-2', !hasLargeText && 'flex-row')}>
      {FIELDS.map(({name, label}) => (
        <View key={name} className={clsx(!hasLargeText && 'flex-1')}>
          <FormTextField
            control={control}
            name={name}
            label={label}
            keyboardType={keyboardType}
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={text => onChangeText(name, text)}
          />
        </View>
      ))}
    </View>
  );
}
