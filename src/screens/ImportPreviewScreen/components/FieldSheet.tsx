import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {Sheet} from '@/components/Sheet';
import type {FieldName} from '@/features/import/parsing';

import {FIELD_LABELS} from '../fieldLabels';
import type {Column} from './ColumnRow';

interface FieldSheetProps {
  column: Column;
  onSelect: (field: FieldName | null) => void;
  onClose: () => void;
}

export function FieldSheet({column, onSelect, onClose}: FieldSheetProps) {
  return (
    <Sheet title={`What’s in “${column.name}”?`} onDismiss={onClose}>
      <AppText color="textSecondary" numberOfLines={2}>
        {column.sampleCells.filter(Boolean).join(' · ') ||
          'Its first rows are empty.'}
      </AppText>
      <View className="flex-row flex-wrap gap-x-2">
        {[...FIELD_LABELS].map(([field, label]) => (
          <Chip
            key={label}
            label={label}
            isSelected={field === column.field}
            onPress={() => onSelect(field)}
          />
        ))}
      </View>
    </Sheet>
  );
}
