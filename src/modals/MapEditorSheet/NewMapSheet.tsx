import {useCreateMapBook, useMapBooks} from '@/hooks/mapBooks';
import {findLeastUsedColor} from '@/models/palette';

import {MapFormSheet} from './MapFormSheet';

interface NewMapSheetProps {
  onCreated: (mapId: string) => void;
  onClose: () => void;
}

export function NewMapSheet({onCreated, onClose}: NewMapSheetProps) {
  const {data: mapBooks = []} = useMapBooks();
  const createMapBook = useCreateMapBook();
  const colour = findLeastUsedColor(mapBooks.map(mapBook => mapBook.colour));

  return (
    <MapFormSheet
      title="New map"
      initialValues={{name: '', purpose: '', colour}}
      markerCoordinates={[]}
      onSave={async fields => {
        const mapBook = await createMapBook.mutateAsync(fields);
        onCreated(mapBook.id);
      }}
      onClose={onClose}
    />
  );
}
