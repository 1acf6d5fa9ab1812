import {zodResolver} from '@hookform/resolvers/zod';
import {type RefObject, useRef, useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';

import {
  type Coordinate,
  type CoordinateFormValues,
  coordinateFormSchema,
  formatDegrees,
} from '@/models/coordinate';
import type {MapCanvasHandle} from '@/services/MapCanvas';

interface PositionForm {
  form: UseFormReturn<CoordinateFormValues, unknown, Coordinate>;
  mapRef: RefObject<MapCanvasHandle | null>;
  /** The latest valid value of the fields. */
  coordinate: Coordinate;
  moveMarker: (coordinate: Coordinate) => void;
  moveMarkerAndMap: (coordinate: Coordinate) => void;
  changeText: (fieldName: keyof CoordinateFormValues, text: string) => void;
}

/** Keeps the marker and the Latitude and Longitude fields in sync. */
export function usePositionForm(initialCoordinate: Coordinate): PositionForm {
  const mapRef = useRef<MapCanvasHandle>(null);
  const [coordinate, setCoordinate] = useState(initialCoordinate);
  const form = useForm<CoordinateFormValues, unknown, Coordinate>({
    resolver: zodResolver(coordinateFormSchema),
    defaultValues: {
      latitude: formatDegrees(initialCoordinate.latitude),
      longitude: formatDegrees(initialCoordinate.longitude),
    },
  });
  // Incomplete input, such as a lone minus sign, is no error before the first submit.
  const options = {
    shouldDirty: true,
    shouldValidate: form.formState.isSubmitted,
  };

  function moveMarker(target: Coordinate) {
    setCoordinate(target);
    form.setValue('latitude', formatDegrees(target.latitude), options);
    form.setValue('longitude', formatDegrees(target.longitude), options);
  }

  function moveMarkerAndMap(target: Coordinate) {
    moveMarker(target);
    mapRef.current?.panToCoordinate(target);
  }

  function changeText(fieldName: keyof CoordinateFormValues, text: string) {
    form.setValue(fieldName, text, options);
    const result = coordinateFormSchema.safeParse(form.getValues());
    if (result.success) {
      setCoordinate(result.data);
      mapRef.current?.panToCoordinate(result.data);
    }
  }

  return {form, mapRef, coordinate, moveMarker, moveMarkerAndMap, changeText};
}
