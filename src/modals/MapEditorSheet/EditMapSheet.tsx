import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {useMarkerCoordinates, useUpdateMapBook} from '@/hooks/mapBooks';
import type {MapBookSummary} from '@/models/mapBook';

import {ShareMapSheet} from '../ShareMapSheet';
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
  const [sheetName, setSheetName] = useState<'share' | 'delete' | null>(null);
  const showForm = () => setSheetName(null);
  const sheets = {
    share: <ShareMapSheet mapBook={mapBook} onClose={showForm} />,
    delete: (
      <DeleteMapSheet
        mapBook={mapBook}
        onDeleted={onDeleted}
        onCancel={showForm}
      />
    ),
  };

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
        <View className="-mt-3 flex-row flex-wrap gap-x-2">
          <Button
            variant="text"
            size="compact"
            glyph={Share}
            label="Share map"
            onPress={() => setSheetName('share')}
            className="grow"
          />
          <Button
            variant="destructiveText"
            size="compact"
            glyph={Trash}
            label="Delete map"
            onPress={() => setSheetName('delete')}
            className="grow"
          />
        </View>
      }
      replacementSheet={sheetName && sheets[sheetName]}
    />
  );
}
