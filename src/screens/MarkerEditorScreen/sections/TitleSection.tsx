import {useFormState} from 'react-hook-form';

import {FormTextField} from '@/components/FormTextField';
import {MAX_TITLE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

interface TitleSectionProps {
  isNewMarker: boolean;
}

export function TitleSection({isNewMarker}: TitleSectionProps) {
  const {control} = useMarkerForm();
  const {dirtyFields} = useFormState({control, name: 'title'});

  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      lengthLimit={MAX_TITLE_LENGTH}
      placeholder="Name this place"
      // Typing replaces a suggested title.
      selectTextOnFocus={isNewMarker && !dirtyFields.title}
      enterKeyHint="done"
    />
  );
}
