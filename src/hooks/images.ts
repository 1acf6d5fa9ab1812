import {type QueryKey, useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useRef} from 'react';

import type {ImageSource} from '@/components/ImageTile';
import type {ImageDraft} from '@/features/images/imageStore';

import {useNotebook} from './DatabaseProvider';
import {queryKeys} from './queryKeys';

export function useThumbnailSource(relativePath: string): ImageSource {
  const {imageStore} = useNotebook();
  return useImageSource(queryKeys.thumbnailUri(relativePath), () =>
    imageStore.getThumbnailUri(relativePath),
  );
}

export function useFullImageSource(relativePath: string): ImageSource {
  const {imageStore} = useNotebook();
  return useImageSource(queryKeys.imageUri(relativePath), () =>
    imageStore.getImageUri(relativePath),
  );
}

/** When the component unmounts, imported files are removed unless a row refers to them. */
export function useImageDraft(): Pick<ImageDraft, 'importImage'> {
  const {imageStore} = useNotebook();
  const draftRef = useRef<ImageDraft>(null);

  useEffect(() => {
    const draft = imageStore.createDraft();
    draftRef.current = draft;
    return () => {
      draftRef.current = null;
      draft.release();
    };
  }, [imageStore]);

  return useMemo(
    () => ({
      async importImage(sourcePath) {
        if (draftRef.current === null) {
          throw new Error('importImage requires a mounted component');
        }
        return draftRef.current.importImage(sourcePath);
      },
    }),
    [],
  );
}

function useImageSource(
  queryKey: QueryKey,
  getUri: () => Promise<string>,
): ImageSource {
  // The system can delete a cached file at any time, so no URI outlives its views.
  const {data: uri, isError} = useQuery({queryKey, queryFn: getUri, gcTime: 0});
  if (isError) {
    return {status: 'unavailable'};
  }
  return uri === undefined ? {status: 'loading'} : {status: 'ready', uri};
}
