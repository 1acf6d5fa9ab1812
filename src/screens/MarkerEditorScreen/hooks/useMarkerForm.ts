import {type UseFormReturn, useFormContext} from 'react-hook-form';

import type {MarkerFields, MarkerFormValues} from '@/models/markerForm';

export type MarkerFormMethods = UseFormReturn<
  MarkerFormValues,
  unknown,
  MarkerFields
>;

export function useMarkerForm(): MarkerFormMethods {
  return useFormContext<MarkerFormValues, unknown, MarkerFields>();
}
