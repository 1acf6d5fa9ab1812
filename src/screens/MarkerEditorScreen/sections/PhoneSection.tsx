import {FormTextField} from '@/components/FormTextField';
import {MAX_PHONE_LENGTH} from '@/models/limits';

import {useMarkerForm} from '../hooks/useMarkerForm';

export function PhoneSection() {
  const {control} = useMarkerForm();

  return (
    <FormTextField
      control={control}
      name="phone"
      label="Phone"
      lengthLimit={MAX_PHONE_LENGTH}
      placeholder="Add a phone number"
      inputMode="tel"
      autoComplete="off"
    />
  );
}
