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

import {usePositionPaste} from './usePositionPaste';

interface PositionForm {
  form: UseFormReturn<CoordinateFormValues, unknown, Coordinate>;
  mapRef: RefObject<MapCanvasHandle | null>;
  /** The latest valid value of the fields. */
  coordinate: Coordinate;
  moveMarker: (coordinate: Coordinate) => void;
  locationRequest: ReturnType<typeof useLocationRequest>;
  moveToCurrentLocation: () => void;
  pasteRequest: ReturnType<typeof usePositionPaste>;
  moveToPastedPosition: () => void;
  changeText: (fieldName: keyof CoordinateFormValues, text: string) => void;
}

/**
 * Keeps the marker and the Latitude and Longitude fields in sync. Each
 * change resets both requests, so that a late result cannot overwrite it.
 */
export function usePositionForm(initialCoordinate: Coordinate): PositionForm {
  const mapRef = useRef<MapCanvasHandle>(null);
  const locationRequest = useLocationRequest();
  const pasteRequest = usePositionPaste();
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

  function showPosition(target: Coordinate) {
    setPosition(target);
    mapRef.current?.panToCoordinate(target);
  }

  function resetRequests() {
    locationRequest.reset();
    pasteRequest.reset();
  }

  function moveMarker(target: Coordinate) {
    resetRequests();
    setPosition(target);
  }

  function moveToCurrentLocation() {
    resetRequests();
    locationRequest.mutate(undefined, {
      onSuccess: result => {
        if (result.status === 'found') {
          showPosition(result.coordinate);
        }
      },
    });
  }

  function moveToPastedPosition() {
    resetRequests();
    pasteRequest.mutate(undefined, {
      onSuccess: input => {
        if (input.kind === 'position') {
          showPosition(input.coordinate);
        }
      },
    });
  }

  function changeText(fieldName: keyof CoordinateFormValues, text: string) {
    resetRequests();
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
    pasteRequest,
    moveToPastedPosition,
    changeText,
  };
}
