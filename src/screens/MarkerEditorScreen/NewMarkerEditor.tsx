import {useMapBook} from '@/hooks/mapBooks';
import {useCreateMarker} from '@/hooks/markers';
import {DEFAULT_MARKER_ICON_ID} from '@/models/markerIcons';
import type {NewMarkerParams} from '@/routes/routes';

import {MarkerForm} from './MarkerForm';
import {EditorFallback} from './components/EditorFallback';
import {useInitialData} from './hooks/useInitialData';

const HEADING = 'New marker';

export function NewMarkerEditor({
  mapId,
  coordinate,
  suggestedTitle = '',
}: NewMarkerParams) {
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
      target={{mapId}}
      defaultValues={{
        title: suggestedTitle,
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
