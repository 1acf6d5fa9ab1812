import type {ComponentProps} from 'react';

import {ImageTile} from '@/components/ImageTile';
import {useThumbnailSource} from '@/hooks/images';

interface ThumbnailProps extends Omit<
  ComponentProps<typeof ImageTile>,
  'source'
> {
  relativePath: string;
}

export function Thumbnail({relativePath, ...tileProps}: ThumbnailProps) {
  const source = useThumbnailSource(relativePath);
  return <ImageTile source={source} {...tileProps} />;
}
