import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {useMarkerCoordinates, useUpdateMapBook} from '@/hooks/mapBooks';
import type {MapBookSummary} from '@/models/mapBook';

import {DeleteMapSheet} from './DeleteMapSheet';
import {MapFormSheet} from './MapFormSheet';

interface EditMapSheetProps {
  mapBook: MapBookSummary;
  onDeleted: () => void;
  onClose: () => void;
}

export function EditMapSheet({mapBook, onDeleted, onClose}: EditMapSheetProps) {
  const {data: markerCoordinates} = useMarkerCoordinates(mapBook.id);
  const updateMapBook = useUpdateMapBook();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <MapFormSheet
      title="Edit map"
      initialValues={{
        name: mapBook.name,
        purpose: mapBook.purpose ?? '',
        colour: mapBook.colour,
      }}
      markerCoordinates={markerCoordinates}
      onSave={async fields => {
        await updateMapBook.mutateAsync({mapId: mapBook.id, fields});
        onClose();
      }}
      onClose={onClose}
      extraAction={
        <Button
          variant="destructiveText"
          size="compact"
          glyph={Trash}
          label="Delete map"
          onPress={() => setIsConfirmingDelete(true)}
        />
      }
      replacementSheet={
        isConfirmingDelete && (
          <DeleteMapSheet
            mapBook={mapBook}
            onDeleted={onDeleted}
            onCancel={() => setIsConfirmingDelete(false)}
          />
        )
      }
    />
  );
}
