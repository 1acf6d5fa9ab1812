import {FormTextField} from '@/components/FormTextField';
import {MAX_WEBSITE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

export function WebsiteSection() {
  const {control} = useMarkerForm();

  return (
    <FormTextField
      control={control}
      name="website"
      label="Website"
      lengthLimit={MAX_WEBSITE_LENGTH}
      placeholder="example.org"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
