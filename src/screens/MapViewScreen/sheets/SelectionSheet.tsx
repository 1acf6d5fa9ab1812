import {useShowToast} from '@/hooks/useShowToast';
import {DeleteMarkersSheet} from '@/modals/DeleteMarkersSheet';

import type {MarkerSelection} from '../hooks/useMarkerSelection';
import type {BulkEditSheetProps} from './BulkEditSheetProps';
import {MarkerIconsSheet} from './MarkerIconsSheet';
import {TagMarkersSheet} from './TagMarkersSheet';
import {TransferMarkersSheet} from './TransferMarkersSheet';

interface SelectionSheetProps {
  mapId: string;
  selection: MarkerSelection;
}

/** The sheet of `selection.action`. */
export function SelectionSheet({mapId, selection}: SelectionSheetProps) {
  const showToast = useShowToast();
  const {action, selectedMarkers, setAction, endSelection} = selection;
  const closeSheet = () => setAction(null);

  const sheetProps: BulkEditSheetProps = {
    markers: selectedMarkers,
    onComplete: message => {
      showToast(message);
      endSelection();
    },
    onClose: closeSheet,
  };

  switch (action) {
    case 'move':
    case 'copy':
      return (
        <TransferMarkersSheet
          operation={action}
          sourceMapId={mapId}
          {...sheetProps}
        />
      );
    case 'tag':
      return <TagMarkersSheet {...sheetProps} />;
    case 'icon':
      return <MarkerIconsSheet {...sheetProps} />;
    case 'delete':
      return (
        <DeleteMarkersSheet
          markers={selectedMarkers}
          onDeleted={endSelection}
          onCancel={closeSheet}
        />
      );
    case null:
      return null;
  }
}
