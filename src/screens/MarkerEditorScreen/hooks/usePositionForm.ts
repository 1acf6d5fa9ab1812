import {zodResolver} from '@hookform/resolvers/zod';
import {type RefObject, useRef, useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';

import {useLocationRequest} from '@/hooks/useLocationRequest';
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
  locationRequest: ReturnType<typeof useLocationRequest>;
  moveToCurrentLocation: () => void;
  changeText: (fieldName: keyof CoordinateFormValues, text: string) => void;
}

/**
 * Keeps the marker and the Latitude and Longitude fields in sync. A manual
 * change resets `locationRequest`, so that a late result cannot overwrite it.
 */
export function usePositionForm(initialCoordinate: Coordinate): PositionForm {
  const mapRef = useRef<MapCanvasHandle>(null);
  const locationRequest = useLocationRequest();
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

  function setPosition(target: Coordinate) {
    setCoordinate(target);
    form.setValue('latitude', formatDegrees(target.latitude), options);
    form.setValue('longitude', formatDegrees(target.longitude), options);
  }

  function moveMarker(target: Coordinate) {
    locationRequest.reset();
    setPosition(target);
  }

  function moveToCurrentLocation() {
    locationRequest.mutate(undefined, {
      onSuccess: result => {
        if (result.status === 'found') {
          setPosition(result.coordinate);
          mapRef.current?.panToCoordinate(result.coordinate);
        }
      },
    });
  }

  function changeText(fieldName: keyof CoordinateFormValues, text: string) {
    locationRequest.reset();
    form.setValue(fieldName, text, options);
    const result = coordinateFormSchema.safeParse(form.getValues());
    if (result.success) {
      setCoordinate(result.data);
      mapRef.current?.panToCoordinate(result.data);
    }
  }

  return {
    form,
    mapRef,
    coordinate,
    moveMarker,
    locationRequest,
    moveToCurrentLocation,
    changeText,
  };
}
