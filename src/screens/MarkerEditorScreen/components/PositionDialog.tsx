import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useState} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';
import {ButtonPair} from '@/components/ButtonPair';
import {DiscardChangesSheet} from '@/components/DiscardChangesSheet';
import type {Coordinate} from '@/models/coordinate';
import {FLOATING_SHADOW} from '@/theme/shadows';

import {useDraftMarker} from '../hooks/useDraftMarker';
import {useMarkerForm} from '../hooks/useMarkerForm';
import {usePositionForm} from '../hooks/usePositionForm';
import {CoordinateFields} from './CoordinateFields';
import {FullScreenDialog} from './FullScreenDialog';
import {LocationResultBanner} from './LocationResultBanner';
import {PasteResultBanner} from './PasteResultBanner';
import {PositionMap} from './PositionMap';

interface PositionDialogProps {
  onClose: () => void;
}

export function PositionDialog({onClose}: PositionDialogProps) {
  const insets = useSafeAreaInsets();
  const markerForm = useMarkerForm();
  const marker = useDraftMarker();
  const position = usePositionForm(markerForm.getValues('coordinate'));
  const {locationRequest, pasteRequest} = position;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {isDirty} = position.form.formState;

  function requestLocation() {
    Keyboard.dismiss();
    position.moveToCurrentLocation();
  }

  function pastePosition() {
    Keyboard.dismiss();
    position.moveToPastedPosition();
  }

  function applyPastedTitle() {
    const input = pasteRequest.data;
    if (
      input?.kind === 'position' &&
      input.title !== null &&
      markerForm.getValues('title') === ''
    ) {
      markerForm.setValue('title', input.title, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  function applyCoordinate(coordinate: Coordinate) {
    // The fields round the coordinate, and rounding alone is no change.
    if (isDirty) {
      markerForm.setValue('coordinate', coordinate, {shouldDirty: true});
    }
    applyPastedTitle();
    onClose();
  }

  function requestClose() {
    Keyboard.dismiss();
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <FullScreenDialog
      title="Position"
      onDismiss={requestClose}
      barButton={
        <Button
          variant="text"
          size="compact"
          glyph={ClipboardPaste}
          label="Paste"
          onPress={pastePosition}
          className="mr-1"
        />
      }
      overlay={
        isConfirmingDiscard && (
          <DiscardChangesSheet
            onDiscard={onClose}
            onKeepEditing={() => setIsConfirmingDiscard(false)}
          />
        )
      }>
      <View className="-mb-5 min-h-5 flex-1 overflow-hidden">
        <PositionMap
          mapRef={position.mapRef}
          marker={{...marker, ...position.coordinate}}
          onMove={position.moveMarker}
        />
      </View>
      <View
        style={[FLOATING_SHADOW, {paddingBottom: insets.bottom}]}
        className="shrink rounded-t-sheet bg-surface">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="gap-3 px-5 pb-1 pt-5">
          <CoordinateFields
            control={position.form.control}
            onChangeText={position.changeText}
          />
          <LocationResultBanner
            result={locationRequest.data}
            hasFailed={locationRequest.isError}
          />
          <PasteResultBanner
            result={pasteRequest.data}
            hasFailed={pasteRequest.isError}
          />
        </ScrollView>
        <View className="px-5 py-3">
          <ButtonPair
            secondary={
              <Button
                variant="secondary"
                glyph={LocateFixed}
                label="Use my location"
                isBusy={locationRequest.isPending}
                onPress={requestLocation}
              />
            }
            primary={
              <Button
                label="Done"
                onPress={position.form.handleSubmit(applyCoordinate)}
              />
            }
          />
        </View>
      </View>
    </FullScreenDialog>
  );
}
