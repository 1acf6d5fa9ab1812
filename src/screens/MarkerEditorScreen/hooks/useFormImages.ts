import {useWatch} from 'react-hook-form';
import {reorderItems} from 'react-native-reorderable-list';

import type {StoredImage} from '@/models/markerImage';

import {useMarkerForm} from './useMarkerForm';

interface ImageListField {
  images: StoredImage[];
  removeImage: (relativePath: string) => void;
  moveImage: (fromIndex: number, toIndex: number) => void;
}

export function useFormImages(): ImageListField {
  const {control, getValues, setValue} = useMarkerForm();

  // An import can append an image between a render and a press.
  function updateImages(update: (images: StoredImage[]) => StoredImage[]) {
    setValue('images', update(getValues('images')), {shouldDirty: true});
  }

  return {
    images: useWatch({control, name: 'images'}),
    removeImage: relativePath =>
      updateImages(images =>
        images.filter(image => image.relativePath !== relativePath),
      ),
    moveImage: (fromIndex, toIndex) =>
      updateImages(images => reorderItems(images, fromIndex, toIndex)),
  };
}
