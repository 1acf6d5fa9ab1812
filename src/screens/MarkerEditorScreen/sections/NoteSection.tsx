import {FormTextField} from '@/components/FormTextField';
import {MAX_NOTE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

export function NoteSection() {
  const {control} = useMarkerForm();

  return (
    <FormTextField
      control={control}
      name="note"
      label="Note"
      lengthLimit={MAX_NOTE_LENGTH}
      placeholder="What do you want to remember?"
      multiline
      className="max-h-60 min-h-24"
    />
  );
}
