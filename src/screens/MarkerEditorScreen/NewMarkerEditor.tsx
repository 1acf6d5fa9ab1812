import {useMapBook} from '@/hooks/mapBooks';
import {useCreateMarker} from '@/hooks/markers';
import type {Coordinate} from '@/models/coordinate';
import {DEFAULT_MARKER_ICON_ID} from '@/models/markerIcons';

import {MarkerForm} from './MarkerForm';
import {EditorFallback} from './components/EditorFallback';
import {useInitialData} from './hooks/useInitialData';

const HEADING = 'New marker';

interface NewMarkerEditorProps {
  mapId: string;
  coordinate: Coordinate;
}

export function NewMarkerEditor({mapId, coordinate}: NewMarkerEditorProps) {
  const mapBookQuery = useMapBook(mapId);
  const mapBook = useInitialData(mapBookQuery);
  const createMarker = useCreateMarker();

  if (mapBook === null) {
    return (
      <EditorFallback heading={HEADING} recordName="map" query={mapBookQuery} />
    );
  }
  return (
    <MarkerForm
      heading={HEADING}
      defaultValues={{
        title: '',
        note: '',
        phone: '',
        website: '',
        coordinate,
        iconId: DEFAULT_MARKER_ICON_ID,
        iconColour: mapBook.colour,
        tags: [],
        pendingTagText: '',
        images: [],
      }}
      notFoundMessage="This map was deleted, so the marker can’t be saved."
      onSave={fields => createMarker.mutateAsync({mapId, fields})}
    />
  );
}
