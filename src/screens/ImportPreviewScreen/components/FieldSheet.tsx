import {AppText} from '@/components/AppText';
import {Sheet} from '@/components/Sheet';
import type {FieldName} from '@/features/import/parsing';

import {FIELD_LABELS} from '../fieldLabels';
import {ChoiceChips} from './ChoiceChips';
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
      <ChoiceChips
        labels={FIELD_LABELS}
        selectedValue={column.field}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
