import {useMarker, useUpdateMarker} from '@/hooks/markers';

import {MarkerForm} from './MarkerForm';
import {EditorFallback} from './components/EditorFallback';
import {useInitialData} from './hooks/useInitialData';

const HEADING = 'Edit marker';

interface ExistingMarkerEditorProps {
  markerId: string;
}

export function ExistingMarkerEditor({markerId}: ExistingMarkerEditorProps) {
  const markerQuery = useMarker(markerId);
  const marker = useInitialData(markerQuery);
  const updateMarker = useUpdateMarker();

  if (marker === null) {
    return (
      <EditorFallback
        heading={HEADING}
        recordName="marker"
        query={markerQuery}
      />
    );
  }
  return (
    <MarkerForm
      heading={HEADING}
      target={{markerId}}
      defaultValues={{
        title: marker.title,
        note: marker.note,
        phone: marker.phone ?? '',
        website: marker.website ?? '',
        coordinate: {latitude: marker.latitude, longitude: marker.longitude},
        iconId: marker.iconId,
        iconColour: marker.iconColour,
        tags: marker.tags,
        pendingTagText: '',
        images: marker.images,
      }}
      notFoundMessage="This marker was deleted, so your changes can’t be saved."
      onSave={fields => updateMarker.mutateAsync({markerId, fields})}
    />
  );
}
