import {useFormState} from 'react-hook-form';

import {FormTextField} from '@/components/FormTextField';
import {MAX_TITLE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

interface TitleSectionProps {
  hasSuggestion: boolean;
}

export function TitleSection({hasSuggestion}: TitleSectionProps) {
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
      selectTextOnFocus={hasSuggestion && !dirtyFields.title}
      enterKeyHint="done"
    />
  );
}
