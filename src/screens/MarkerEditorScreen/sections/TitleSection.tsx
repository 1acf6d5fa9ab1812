import {FormTextField} from '@/components/FormTextField';
import {MAX_TITLE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

export function TitleSection() {
  const {control} = useMarkerForm();

  return (
    <FormTextField
      control={control}
      name="title"
      label="Title"
      lengthLimit={MAX_TITLE_LENGTH}
      placeholder="Name this place"
      enterKeyHint="done"
    />
  );
}
