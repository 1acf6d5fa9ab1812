import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {assignColumn, hasPositionColumns} from '@/features/import/columnChoice';
import type {ColumnChoice, ColumnPreview} from '@/features/import/parsing';

import {CheckboxRow} from './components/CheckboxRow';
import {type Column, ColumnRow} from './components/ColumnRow';
import {EncodingSheet} from './components/EncodingSheet';
import {FieldSheet} from './components/FieldSheet';
import {ImportLayout} from './components/ImportLayout';
import {EncodingSection} from './sections/EncodingSection';
import {selectNonAsciiTexts} from './textSamples';

interface ColumnChooserProps {
  columnPreview: ColumnPreview;
  encoding: string | undefined;
  onSelectEncoding: (encoding: string | undefined) => void;
  onConfirm: (choice: ColumnChoice) => void;
}

export function ColumnChooser({
  columnPreview: {previewRows, suggestedChoice},
  encoding,
  onSelectEncoding,
  onConfirm,
}: ColumnChooserProps) {
  const [choice, setChoice] = useState(suggestedChoice);
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const isComplete = hasPositionColumns(choice);

  function renderOverlay() {
    if (isChoosingEncoding) {
      return (
        <EncodingSheet
          encoding={encoding}
          onSelect={onSelectEncoding}
          onClose={() => setIsChoosingEncoding(false)}
        />
      );
    }
    return (
      editedColumn && (
        <FieldSheet
          column={editedColumn}
          onSelect={field => {
            setChoice(assignColumn(choice, editedColumn.index, field));
            setEditedColumn(null);
          }}
          onClose={() => setEditedColumn(null)}
        />
      )
    );
  }

  return (
    <ImportLayout
      actions={
        <Button
          label="Continue"
          isDisabled={!isComplete}
          onPress={() => onConfirm(choice)}
        />
      }
      overlay={renderOverlay()}>
      <FlashList
        data={createColumns(previewRows, choice)}
        renderItem={({item: column}) => (
          <ColumnRow column={column} onEdit={() => setEditedColumn(column)} />
        )}
        ListHeaderComponent={
          <>
            <View className="gap-1 px-5 pb-4 pt-3">
              <AppText role="heading" variant="title">
                Which column is which?
              </AppText>
              <AppText color="textSecondary">
                Choose one for latitude and one for longitude, or one that holds
                both coordinates.
              </AppText>
            </View>
            <EncodingSection
              samples={selectNonAsciiTexts(previewRows.flat())}
              onChange={() => setIsChoosingEncoding(true)}
            />
            <CheckboxRow
              label="First row is column names"
              isChecked={choice.hasHeader}
              onChange={hasHeader => setChoice({...choice, hasHeader})}
            />
          </>
        }
      />
    </ImportLayout>
  );
}

function createColumns(
  previewRows: string[][],
  {hasHeader, fields}: ColumnChoice,
): Column[] {
  const header = hasHeader ? previewRows[0] : undefined;
  const sampleRows = hasHeader ? previewRows.slice(1) : previewRows;
  return fields.map((field, index) => ({
    index,
    field,
    name: header?.[index] || `Column ${index + 1}`,
    sampleCells: sampleRows.map(row => row[index] ?? ''),
  }));
}
