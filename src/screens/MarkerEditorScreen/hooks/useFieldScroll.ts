import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import type {MarkerFormValues} from '@/models/markerForm';

const TOP_MARGIN = 12;

interface FieldScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Returns the `onLayout` handler of the view around a field. */
  trackField: (
    fieldName: keyof MarkerFormValues,
  ) => (event: LayoutChangeEvent) => void;
  /** Scrolls to the topmost of `fieldNames`. */
  scrollToFirstField: (fieldNames: string[]) => void;
}

export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<string, number>());

  return {
    scrollViewRef,
    trackField: fieldName => event => {
      offsetsRef.current.set(fieldName, event.nativeEvent.layout.y);
    },
    scrollToFirstField: fieldNames => {
      const offsets = fieldNames.flatMap(
        name => offsetsRef.current.get(name) ?? [],
      );
      if (offsets.length > 0) {
        scrollViewRef.current?.scrollTo({y: Math.min(...offsets) - TOP_MARGIN});
      }
    },
  };
}
