import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactNode, useEffect} from 'react';
import {useController, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {ColorSwatches} from '@/components/ColorSwatches';
import {FormTextField} from '@/components/FormTextField';
import {MapTile} from '@/components/MapTile';
import {TRANSITION_DURATION_MS} from '@/components/useSlideTransition';
import type {Coordinate} from '@/models/coordinate';
import {MAX_MAP_NAME_LENGTH, MAX_MAP_PURPOSE_LENGTH} from '@/models/limits';
import {
  type MapBookFields,
  type MapBookFormValues,
  mapBookFormSchema,
} from '@/models/mapBookForm';

import {SubmitSheet} from '../SubmitSheet';
import {getSaveErrorMessage} from './messages';

interface MapFormSheetProps {
  title: string;
  initialValues: MapBookFormValues;
  markerCoordinates: readonly Coordinate[] | undefined;
  onSave: (fields: MapBookFields) => Promise<void>;
  onClose: () => void;
  /** Shown below the fields. */
  extraAction?: ReactNode;
  /** Shown instead of the form, which keeps its input. */
  replacementSheet?: ReactNode;
}

export function MapFormSheet({
  title,
  initialValues,
  markerCoordinates,
  onSave,
  onClose,
  extraAction,
  replacementSheet,
}: MapFormSheetProps) {
  const {
    control,
    handleSubmit,
    setFocus,
    formState: {isDirty},
  } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(mapBookFormSchema),
  });
  const {field: colourField} = useController({control, name: 'colour'});
  const isNewMap = initialValues.name === '';

  // The field is off screen or invisible until the sheet has entered.
  useEffect(() => {
    if (isNewMap) {
      const timer = setTimeout(() => setFocus('name'), TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isNewMap, setFocus]);

  if (replacementSheet) {
    return replacementSheet;
  }
  return (
    <SubmitSheet
      title={title}
      titleAccessory={
        <MapTile
          color={colourField.value}
          coordinates={markerCoordinates}
          size={48}
        />
      }
      submitLabel="Save"
      hasUnsavedInput={isDirty}
      getErrorMessage={getSaveErrorMessage}
      onSubmit={handleSubmit(onSave)}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Weekend in Rome"
        lengthLimit={MAX_MAP_NAME_LENGTH}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="purpose"
        label="Purpose (optional)"
        placeholder="What is this map for?"
        lengthLimit={MAX_MAP_PURPOSE_LENGTH}
        multiline
        className="min-h-[72px]"
      />
      <View className="gap-1">
        <AppText aria-hidden variant="label" color="textSecondary">
          Colour
        </AppText>
        <ColorSwatches
          selectedHex={colourField.value}
          onSelect={colourField.onChange}
        />
      </View>
      {extraAction}
    </SubmitSheet>
  );
}
