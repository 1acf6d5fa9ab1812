import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import type {FieldName} from '@/features/import/parsing';

import {FIELD_LABELS} from '../fieldLabels';

export interface Column {
  index: number;
  name: string;
  field: FieldName | null;
  sampleCells: string[];
}

interface ColumnRowProps {
  column: Column;
  onEdit: () => void;
}

export function ColumnRow({
  column: {name, field, sampleCells},
  onEdit,
}: ColumnRowProps) {
  const fieldLabel = FIELD_LABELS.get(field) ?? '';

  return (
    <View className="mx-5 flex-row items-center gap-3 border-b border-divider py-3">
      <View accessible className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {sampleCells.map((cell, rowIndex) => (
          <AppText
            key={rowIndex}
            variant="caption"
            color="textTertiary"
            numberOfLines={1}>
            {cell || '–'}
          </AppText>
        ))}
      </View>
      <View className="max-w-[60%]">
        <Chip
          label={fieldLabel}
          accessibilityLabel={`${name}: ${fieldLabel}`}
          trailingGlyph={ChevronDown}
          isAccented={field !== null && field !== 'ignored'}
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
