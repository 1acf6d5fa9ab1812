import {ImageTile} from '@/components/ImageTile';
import {useThumbnailSource} from '@/hooks/images';

interface CoverImageProps {
  relativePath: string;
  /** The image's size. */
  className: string;
}

export function CoverImage({relativePath, className}: CoverImageProps) {
  return (
    <ImageTile
      source={useThumbnailSource(relativePath)}
      isCompact
      className={className}
    />
  );
}
