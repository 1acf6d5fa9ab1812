import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';

import {CheckboxRow} from '../components/CheckboxRow';
import {GroupRow} from '../components/GroupRow';
import {PreviewItemRow} from '../components/PreviewItemRow';
import type {GroupName, PreviewGroup, PreviewItem} from '../previewGroups';

type Row = PreviewGroup | PreviewItem | {kind: 'duplicatesOption'};

interface ItemsSectionProps {
  header: ReactElement;
  groups: PreviewGroup[];
  includesDuplicates: boolean;
  onIncludeDuplicates: (includesDuplicates: boolean) => void;
}

export function ItemsSection({
  header,
  groups,
  includesDuplicates,
  onIncludeDuplicates,
}: ItemsSectionProps) {
  const [expansion, setExpansion] = useState(() => getInitialExpansion(groups));
  const rows = useMemo(
    () => groups.flatMap(group => createRows(group, expansion[group.name])),
    [groups, expansion],
  );

  function renderRow({item: row}: {item: Row}) {
    switch (row.kind) {
      case 'group':
        return (
          <GroupRow
            group={row}
            isExpanded={expansion[row.name]}
            onToggle={() =>
              setExpansion({...expansion, [row.name]: !expansion[row.name]})
            }
          />
        );
      case 'duplicatesOption':
        return (
          <CheckboxRow
            label="Add duplicates anyway"
            isChecked={includesDuplicates}
            onChange={onIncludeDuplicates}
          />
        );
      case 'item':
        return <PreviewItemRow item={row} />;
    }
  }

  return (
    <FlashList
      data={rows}
      getItemType={row => row.kind}
      renderItem={renderRow}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
}

/** With nothing to add, the reasons are visible at once. */
function getInitialExpansion(
  groups: PreviewGroup[],
): Record<GroupName, boolean> {
  const hasNothingToAdd = groups.every(({name}) => name !== 'added');
  return {
    duplicates: hasNothingToAdd,
    skipped: hasNothingToAdd,
    adjusted: false,
    added: true,
  };
}

function createRows(group: PreviewGroup, isExpanded: boolean): Row[] {
  if (!isExpanded) {
    return [group];
  }
  return group.name === 'duplicates'
    ? [group, {kind: 'duplicatesOption'}, ...group.items]
    : [group, ...group.items];
}
