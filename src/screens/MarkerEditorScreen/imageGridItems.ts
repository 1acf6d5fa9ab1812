import type {StoredImage} from '@/models/markerImage';

export interface ImageGridItem {
  key: string;
  /** Null while the import is pending. */
  image: StoredImage | null;
}

export function createImageGridItems(
  images: StoredImage[],
  pendingCount: number,
): ImageGridItem[] {
  return [
    ...images.map(image => ({key: image.relativePath, image})),
    ...Array.from({length: pendingCount}, (_, index) => ({
      key: `pending-${images.length + index}`,
      image: null,
    })),
  ];
}
