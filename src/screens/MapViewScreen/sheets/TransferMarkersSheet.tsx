import {useCopyMarkers, useMoveMarkers} from '@/hooks/markerSelection';
import {MapPickerSheet} from '@/modals/MapPickerSheet';
import {formatCount} from '@/models/formatting';
import type {MapBook} from '@/models/mapBook';

import type {BulkEditSheetProps} from './BulkEditSheetProps';

interface TransferMarkersSheetProps extends BulkEditSheetProps {
  operation: 'move' | 'copy';
  sourceMapId: string;
}

export function TransferMarkersSheet({
  operation,
  sourceMapId,
  markers,
  onComplete,
  onClose,
}: TransferMarkersSheetProps) {
  const moveMarkers = useMoveMarkers();
  const copyMarkers = useCopyMarkers();
  const {mutation, label, result} =
    operation === 'move'
      ? {mutation: moveMarkers, label: 'Move', result: 'moved'}
      : {mutation: copyMarkers, label: 'Copy', result: 'copied'};
  const markerCountText = formatCount(markers.length, 'marker');

  async function transferMarkers(mapBook: MapBook) {
    await mutation.mutateAsync({
      markerIds: markers.map(({id}) => id),
      sourceMapId,
      mapId: mapBook.id,
    });
    onComplete(`${markerCountText} ${result} to “${mapBook.name}”`);
  }

  return (
    <MapPickerSheet
      title={`${label} ${markerCountText} to`}
      submitLabel={label}
      excludedMapId={sourceMapId}
      onSubmit={transferMarkers}
      onClose={onClose}
    />
  );
}
