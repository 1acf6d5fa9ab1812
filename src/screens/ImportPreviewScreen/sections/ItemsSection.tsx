import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';

import {CheckboxRow} from '../components/CheckboxRow';
import {GroupRow} from '../components/GroupRow';
import {ItemRow} from '../components/ItemRow';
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
  const [expandedName, setExpandedName] = useState(
    () => (groups.find(({name}) => name === 'added') ?? groups[0])?.name,
  );
  const rows = useMemo(
    () => groups.flatMap(group => createRows(group, expandedName)),
    [groups, expandedName],
  );

  function renderRow({item: row}: {item: Row}) {
    switch (row.kind) {
      case 'group':
        return (
          <GroupRow
            group={row}
            isExpanded={row.name === expandedName}
            onToggle={() =>
              setExpandedName(row.name === expandedName ? undefined : row.name)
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
        return <ItemRow item={row} />;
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

function createRows(
  group: PreviewGroup,
  expandedName: GroupName | undefined,
): Row[] {
  if (group.name !== expandedName) {
    return [group];
  }
  return group.name === 'duplicates'
    ? [group, {kind: 'duplicatesOption'}, ...group.items]
    : [group, ...group.items];
}
