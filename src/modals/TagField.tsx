import type {Control} from 'react-hook-form';

import {FormTextField} from '@/components/FormTextField';
import {MAX_TAG_LENGTH} from '@/models/limits';
import type {TagFormValues} from '@/models/tagForm';

interface TagFieldProps {
  control: Control<TagFormValues>;
}

/** The field of a form that uses `tagFormSchema`. */
export function TagField({control}: TagFieldProps) {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Tag name"
      lengthLimit={MAX_TAG_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
